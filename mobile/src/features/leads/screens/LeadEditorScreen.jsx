import {LEAD_DEFAULTS, leadPatchSchema, leadSchema} from '@sunward/domain';
import {useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {Banner, Button, FormScreen} from '../../../design-system';
import {HistoryIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {selectCurrentUser} from '../../../sync/sessionSlice';
import {DiscardPrompt} from '../../forms/DiscardPrompt';
import {SubmitError} from '../../forms/SubmitError';
import {useFormDraft} from '../../forms/useFormDraft';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {RecordNotAvailable} from '../../sync-status/RecordNotAvailable';
import {LeadFormFields} from '../components/LeadFormFields';
import {createLead, updateLead} from '../leadChanges';
import {selectLead} from '../leadSelectors';

function toFormValues(lead, {formatPhone, formatDecimalInput}) {
  const values = Object.fromEntries(
    Object.keys(leadPatchSchema.fields).map(name => [name, lead[name] ?? '']),
  );
  return {
    ...values,
    phone: lead.phone ? formatPhone(lead.phone) : '',
    systemSizeKw: formatDecimalInput(lead.systemSizeKw),
    nextFollowUpAt: lead.nextFollowUpAt,
  };
}

function LeadEditor({navigation, baseLead}) {
  const dispatch = useDispatch();
  const user = useSelector(selectCurrentUser);
  const regionalSettings = useRegionalSettings();
  const form = useValidatedForm({
    schema: leadSchema,
    defaultValues: toFormValues(baseLead ?? {...LEAD_DEFAULTS, ownerId: user.id}, regionalSettings),
    onSubmit: fields => dispatch(baseLead ? updateLead(baseLead, fields) : createLead(fields)),
    onSaved: leadId =>
      baseLead ? navigation.goBack() : navigation.replace(ROUTES.leadDetail, {leadId}),
  });
  const isDraftRestored = useFormDraft(`lead ${baseLead?.id ?? 'new'}`, form);

  return (
    <FormScreen
      title={baseLead ? 'Edit lead' : 'New lead'}
      onBack={navigation.goBack}
      banner={<SubmitError form={form} />}
      footer={<Button label="Save lead" isLoading={form.isSubmitting} onPress={form.submit} />}>
      {isDraftRestored ? (
        <Banner isCompact icon={HistoryIcon} title="Your unsaved draft is back" />
      ) : null}
      <LeadFormFields form={form} lead={baseLead} />
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}

export function LeadEditorScreen({navigation, route}) {
  const store = useStore();
  const leadId = route.params?.leadId;
  // The form edits the lead as it was on opening, so that a later change is detected, not hidden.
  const [baseLead] = useState(() => selectLead(store.getState(), leadId));

  if (leadId && !baseLead) return <RecordNotAvailable onBack={navigation.goBack} />;
  return <LeadEditor navigation={navigation} baseLead={baseLead} />;
}
