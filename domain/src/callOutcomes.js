import {endOfDay} from 'date-fns';
import {object} from 'yup';
import {getMorningAfterDays, isFollowUpOverdue} from './followUps.js';
import {
  allowEmpty,
  createDateTimeField,
  createEnumField,
  createTextField,
  requireValue,
} from './schemaFields.js';

export const CALL_OUTCOME_LABELS = {
  reached: 'Reached',
  no_answer: 'No answer',
  voicemail: 'Voicemail',
  wrong_number: 'Wrong number',
};

const FOLLOW_UP_DAY_COUNTS = {reached: 3, no_answer: 1, voicemail: 1};
const MAX_CALL_NOTE_LENGTH = 2000;

export const callOutcomeSchema = object({
  outcome: requireValue(createEnumField(Object.keys(CALL_OUTCOME_LABELS)), 'Choose how it went'),
  note: createTextField(MAX_CALL_NOTE_LENGTH),
  nextFollowUpAt: allowEmpty(createDateTimeField()),
});

/**
 * Returns the next follow-up to propose after a call to `lead` with `outcome`, or null for none.
 * The call settles a follow-up that is overdue or due today; one on a later day stays.
 */
export function suggestNextFollowUp(lead, outcome, now) {
  const {nextFollowUpAt} = lead;
  if (nextFollowUpAt && !isFollowUpOverdue(nextFollowUpAt, endOfDay(now))) return nextFollowUpAt;
  const dayCount = FOLLOW_UP_DAY_COUNTS[outcome];
  return dayCount ? getMorningAfterDays(now, dayCount) : null;
}

/** Returns the fields of `lead` after a call. Reaching a new lead marks it contacted. */
export function buildCallLeadPatch(lead, {outcome, nextFollowUpAt}) {
  const isFirstContact = outcome === 'reached' && lead.status === 'new';
  return {nextFollowUpAt, ...(isFirstContact && {status: 'contacted'})};
}

/** Returns the text of the activity that records a call. */
export function formatCallSummary({outcome, note}) {
  return [CALL_OUTCOME_LABELS[outcome], note].filter(Boolean).join(' – ');
}
