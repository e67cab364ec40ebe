import {LEAD_DEFAULTS, leadPatchSchema, leadSchema} from '@sunward/domain';
import {useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {Banner, Button, FormScreen} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {saveAsNewLead} from '../../../sync/outboxRepairs';
import {selectHasSynced} from '../../../sync/recordSelectors';
import {selectCurrentUser} from '../../../sync/sessionSlice';
import {DiscardPrompt} from '../../forms/DiscardPrompt';
import {DraftBanner} from '../../forms/DraftBanner';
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
  // The cache lacks a lead during a reset too, so only a completed sync shows that it is gone.
  const isLeadGone = useSelector(
    state => Boolean(baseLead) && selectHasSynced(state) && !selectLead(state, baseLead.id),
  );

  /** Resolves with the id of the lead that it created, or with null after an update. */
  async function saveLead(fields) {
    if (!baseLead) return dispatch(createLead(fields));
    if (isLeadGone) return dispatch(saveAsNewLead({lead: baseLead}, fields));
    await dispatch(updateLead(baseLead, fields));
    return null;
  }

  const form = useValidatedForm({
    schema: leadSchema,
    defaultValues: toFormValues(baseLead ?? {...LEAD_DEFAULTS, ownerId: user.id}, regionalSettings),
    onSubmit: saveLead,
    onSaved: leadId =>
      leadId ? navigation.replace(ROUTES.leadDetail, {leadId}) : navigation.goBack(),
  });
  const draft = useFormDraft(`lead ${baseLead?.id ?? 'new'}`, form);

  return (
    <FormScreen
      title={baseLead ? 'Edit lead' : 'New lead'}
      onBack={navigation.goBack}
      banner={
        <>
          {isLeadGone ? (
            <Banner
              tone="warning"
              isCompact
              message="This lead was deleted or assigned to someone else. You can keep it as a new lead of your own."
            />
          ) : null}
          <SubmitError form={form} />
        </>
      }
      footer={
        <Button
          label={isLeadGone ? 'Save as new lead' : 'Save lead'}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <DraftBanner draft={draft} />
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
