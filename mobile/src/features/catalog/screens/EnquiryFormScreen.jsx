import {chooseEnquiryPhone, ENQUIRY_DEFAULTS, enquirySchema} from '@sunward/domain';
import {useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {Banner, Button, FormScreen} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {selectIsConnected} from '../../../sync/connectionSlice';
import {DiscardPrompt} from '../../forms/DiscardPrompt';
import {DraftBanner} from '../../forms/DraftBanner';
import {SubmitError} from '../../forms/SubmitError';
import {useFormDraft} from '../../forms/useFormDraft';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {selectOrganization} from '../../organization/organization';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {getRefusalMessage} from '../../requests/getRefusalMessage';
import {queueRequest, selectRequest} from '../../requests/requestOutbox';
import {OfflineNotice} from '../../sync-status/OfflineNotice';
import {EnquiryFormFields} from '../components/EnquiryFormFields';
import {PrivacyNote} from '../components/PrivacyNote';
import {useProductOptions} from '../useProductOptions';

function buildNewFields({kind = 'enquiry', productId = null, message = ''}) {
  const quantity = kind === 'quote' ? 1 : null;
  return {...ENQUIRY_DEFAULTS, kind, name: '', productId, message, quantity};
}

function toFormValues(fields, {formatPhone}) {
  return {
    ...fields,
    phone: fields.phone ? formatPhone(fields.phone) : '',
    email: fields.email ?? '',
    quantity: String(fields.quantity ?? ''),
    postcode: fields.postcode ?? '',
  };
}

/** Takes `{kind, productId?, message?}`, or the `{requestId}` of a refused request to correct. */
export function EnquiryFormScreen({navigation, route: {params = {}}}) {
  const dispatch = useDispatch();
  const store = useStore();
  const isConnected = useSelector(selectIsConnected);
  const {region: organizationRegion} = useSelector(selectOrganization);
  const regionalSettings = useRegionalSettings();
  const [refusedRequest] = useState(() => selectRequest(store.getState(), params.requestId));
  const initialFields = refusedRequest?.fields ?? buildNewFields(params);
  const isQuote = initialFields.kind === 'quote';
  const productOptions = useProductOptions(initialFields);

  function saveRequest(values) {
    const productName = productOptions.find(({value}) => value === values.productId)?.label ?? null;
    const typedPhone = form.getValues('phone');
    const phone = chooseEnquiryPhone({phone: values.phone, typedPhone, organizationRegion});
    const fields = {...values, phone, productName};
    return dispatch(queueRequest(fields, {replacedRequestId: params.requestId}));
  }

  const form = useValidatedForm({
    schema: enquirySchema,
    defaultValues: toFormValues(initialFields, regionalSettings),
    onSubmit: saveRequest,
    onSaved: requestId => navigation.replace(ROUTES.enquiryConfirmation, {requestId}),
  });
  // One draft serves every product, so it is found whichever product the form is next opened from.
  const draft = useFormDraft(`request ${params.requestId ?? initialFields.kind}`, form);

  return (
    <FormScreen
      title={isQuote ? 'Request a quote' : 'Ask a question'}
      onBack={navigation.goBack}
      banner={<SubmitError form={form} />}
      footer={
        <Button
          label={isQuote ? 'Send quote request' : 'Send enquiry'}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      {refusedRequest ? (
        <Banner tone="error" title="Not sent" message={getRefusalMessage(refusedRequest.error)} />
      ) : null}
      {isConnected ? null : <OfflineNotice message="We will save it and send it later" />}
      <DraftBanner draft={draft} />
      <EnquiryFormFields form={form} isQuote={isQuote} productOptions={productOptions} />
      <PrivacyNote />
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}
