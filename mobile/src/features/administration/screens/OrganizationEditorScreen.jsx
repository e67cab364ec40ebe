import {organizationPatchSchema} from '@sunward/domain';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {
  Button,
  FormScreen,
  FormSelectField,
  FormTextField,
  Section,
  showToast,
} from '../../../design-system';
import {getChangedFields} from '../../../utils/getChangedFields';
import {DiscardPrompt} from '../../forms/DiscardPrompt';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {refreshOrganization} from '../../organization/organization';
import {ConnectionBanner} from '../../sync-status/ConnectionBanner';
import {CurrencyChangeBanner} from '../components/CurrencyChangeBanner';
import {FormPlaceholder} from '../components/FormPlaceholder';
import {UrlField} from '../components/UrlField';
import {useGetOrganizationSettingsQuery, useUpdateOrganizationMutation} from '../organizationApi';

const TITLE = 'Organisation';

function toFormValues(organization) {
  return Object.fromEntries(
    Object.keys(organizationPatchSchema.fields).map(name => [name, organization[name] ?? '']),
  );
}

/** A time zone has several names, and the list holds only one of them. */
function includeOption(options, value) {
  return options.some(option => option.value === value)
    ? options
    : [{value, label: value}, ...options];
}

function OrganizationEditor({navigation, settings}) {
  const dispatch = useDispatch();
  const [{organization, options}] = useState(settings);
  const [updateOrganization] = useUpdateOrganizationMutation();
  const form = useValidatedForm({
    schema: organizationPatchSchema,
    defaultValues: toFormValues(organization),
    async onSubmit(fields) {
      await updateOrganization(getChangedFields(organization, fields)).unwrap();
      await dispatch(refreshOrganization());
    },
    onSaved() {
      showToast({message: 'Organisation saved', tone: 'success'});
      navigation.goBack();
    },
  });
  const {control} = form;

  return (
    <FormScreen
      title={TITLE}
      onBack={navigation.goBack}
      banner={<ConnectionBanner form={form} />}
      footer={<Button label="Save changes" isLoading={form.isSubmitting} onPress={form.submit} />}>
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormSelectField
        control={control}
        name="region"
        label="Region"
        hint="Phone numbers without a country code are read as from here."
        options={options.regions}
      />
      <FormSelectField
        control={control}
        name="currency"
        label="Currency"
        hint="For new deals. Existing deals keep theirs."
        options={options.currencies}
      />
      <CurrencyChangeBanner control={control} savedCurrency={organization.currency} />
      <FormSelectField
        control={control}
        name="timeZone"
        label="Time zone"
        options={includeOption(options.timeZones, organization.timeZone)}
      />
      <Section title="Shown to visitors" />
      <UrlField
        control={control}
        name="storeUrl"
        label="Store link"
        hint="Leave it empty if you have no online store."
        onNext={() => form.setFocus('supportContact')}
      />
      <FormTextField
        control={control}
        name="supportContact"
        label="Support contact"
        hint="An email address, phone number or link."
        autoCapitalize="none"
        autoCorrect={false}
        onNext={() => form.setFocus('privacyUrl')}
      />
      <UrlField
        control={control}
        name="privacyUrl"
        label="Privacy policy link"
        onDone={form.submit}
      />
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}

export function OrganizationEditorScreen({navigation}) {
  const settingsQuery = useGetOrganizationSettingsQuery();
  return settingsQuery.data ? (
    <OrganizationEditor navigation={navigation} settings={settingsQuery.data} />
  ) : (
    <FormPlaceholder title={TITLE} query={settingsQuery} onBack={navigation.goBack} />
  );
}
