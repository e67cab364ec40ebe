import {
  CALL_OUTCOME_LABELS,
  callOutcomeSchema,
  getLeadName,
  suggestNextFollowUp,
} from '@sunward/domain';
import {useEffect, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useDispatch} from 'react-redux';
import {
  Button,
  FormChoiceField,
  FormDateField,
  FormTextField,
  Grid,
  Sheet,
  showToast,
  Stack,
} from '../../../design-system';
import {
  PhoneCallIcon,
  PhoneMissedIcon,
  PhoneOffIcon,
  VoicemailIcon,
} from '../../../design-system/icons';
import {formatDateTime} from '../../../utils/formatDate';
import {DraftBanner} from '../../forms/DraftBanner';
import {SubmitError} from '../../forms/SubmitError';
import {toOptions} from '../../forms/toOptions';
import {useFormDraft} from '../../forms/useFormDraft';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {listNextFollowUpChoices} from '../../leads/followUpChoices';
import {clearPendingCall, saveCallOutcome} from '../pendingCall';

const OUTCOME_ICONS = {
  reached: PhoneCallIcon,
  no_answer: PhoneMissedIcon,
  voicemail: VoicemailIcon,
  wrong_number: PhoneOffIcon,
};
const OUTCOME_OPTIONS = toOptions(CALL_OUTCOME_LABELS).map(option => ({
  ...option,
  icon: OUTCOME_ICONS[option.value],
}));

export function CallOutcomeSheet({call, lead, deal}) {
  const dispatch = useDispatch();
  const [isOpen, setIsOpen] = useState(true);
  const [now] = useState(() => new Date());
  const form = useValidatedForm({
    schema: callOutcomeSchema,
    defaultValues: {outcome: null, note: '', nextFollowUpAt: suggestNextFollowUp(lead, null, now)},
    onSubmit: values => dispatch(saveCallOutcome({lead, deal}, values)),
    onSaved: () => {
      setIsOpen(false);
      showToast({message: 'Call logged', tone: 'success'});
    },
  });
  // An open sheet unmounts when another call starts, this one expires or its lead leaves the device.
  const draft = useFormDraft(`call ${lead.id}`, form, {
    shouldKeepOnUnmount: isOpen,
    metadata: {lead},
  });
  const {control, getValues, setValue} = form;
  const [outcome, note] = useWatch({control, name: ['outcome', 'note']});
  const isDismissible = note === '' && !form.isSubmitting;
  const followUpOptions = listNextFollowUpChoices(now).map(({label, time}) => ({
    label,
    value: time,
  }));

  // The follow-up follows the outcome until the user chooses a different time.
  const suggestedTime = suggestNextFollowUp(lead, outcome, now);
  const lastSuggestedTimeRef = useRef(suggestedTime);
  useEffect(() => {
    if (getValues('nextFollowUpAt') === lastSuggestedTimeRef.current) {
      setValue('nextFollowUpAt', suggestedTime);
      lastSuggestedTimeRef.current = suggestedTime;
    }
  }, [getValues, setValue, suggestedTime]);

  return (
    <Sheet
      isOpen={isOpen}
      title="How did the call go?"
      subtitle={getLeadName(lead)}
      isDismissible={isDismissible}
      onClose={() => setIsOpen(false)}
      onClosed={() => dispatch(clearPendingCall(call))}
      footer={
        <Grid>
          <Button
            variant="outline"
            label={note === '' ? 'Skip' : 'Discard'}
            isDisabled={form.isSubmitting}
            onPress={() => setIsOpen(false)}
          />
          <Button label="Save call" isLoading={form.isSubmitting} onPress={form.submit} />
        </Grid>
      }>
      <SubmitError form={form} />
      <DraftBanner draft={draft} />
      <FormChoiceField control={control} name="outcome" label="Outcome" options={OUTCOME_OPTIONS} />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="What did you agree?"
        multiline
      />
      <Stack gap="xs">
        <FormDateField
          control={control}
          name="nextFollowUpAt"
          mode="datetime"
          label="Next follow-up"
          placeholder="None"
          minimumDate={now}
          formatValue={formatDateTime}
          isClearable
        />
        <FormChoiceField control={control} name="nextFollowUpAt" options={followUpOptions} />
      </Stack>
    </Sheet>
  );
}
