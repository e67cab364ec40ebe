import {getLeadName} from '@sunward/domain';
import {createSortedRecordsSelector, selectRecord} from '../../sync/recordSelectors';
import {selectCurrentUser} from '../../sync/sessionSlice';
import {compareText} from '../../utils/compareText';
import {joinDetails} from '../../utils/formatText';

// Android holds at most 50 scheduled notifications, and iOS 64.
const MAX_REMINDER_COUNT = 48;
// An inexact alarm can be late. One that is later than this was lost, and only occupies a slot.
const MAX_ALARM_DELAY_MS = 3 * 60 * 60 * 1000;
const REMINDER_ID_PREFIX = 'reminder-';

/** Returns the leads that have a follow-up, earliest first. */
export const selectLeadsByFollowUp = createSortedRecordsSelector(
  'leads',
  (left, right) => compareText(left.nextFollowUpAt, right.nextFollowUpAt),
  lead => lead.nextFollowUpAt !== null,
);

function buildReminder(lead, isExact) {
  const {id, ownerId, phone, company, address, nextFollowUpAt} = lead;
  return {
    id: `${REMINDER_ID_PREFIX}${id}`,
    title: `Follow up with ${getLeadName(lead)}`,
    body: joinDetails(company, address) || 'Your follow-up is due now',
    timestamp: Date.parse(nextFollowUpAt),
    hasCallAction: Boolean(phone),
    // `isExact` makes a reminder differ, and so be scheduled again, when that permission changes.
    data: {recordType: 'lead', recordId: id, ...(phone && {phone}), userId: ownerId, isExact},
  };
}

/**
 * Returns the reminders that the system should hold for those of `sortedLeads` that `userId` owns.
 * One that is past due stays while it is among `scheduledReminders` and can still fire.
 */
export function planReminders({sortedLeads, userId, scheduledReminders, now, isExact}) {
  const nowText = now.toISOString();
  const scheduledTimesByLeadId = new Map(
    scheduledReminders
      .filter(({timestamp}) => now - timestamp <= MAX_ALARM_DELAY_MS)
      .map(({data, timestamp}) => [data.recordId, new Date(timestamp).toISOString()]),
  );
  const reminders = [];
  for (const lead of sortedLeads) {
    const {id, ownerId, nextFollowUpAt} = lead;
    if (reminders.length === MAX_REMINDER_COUNT) break;
    const isPending = nextFollowUpAt > nowText || nextFollowUpAt === scheduledTimesByLeadId.get(id);
    if (ownerId === userId && isPending) reminders.push(buildReminder(lead, isExact));
  }
  return reminders;
}

/** Returns whether a notification is a reminder whose follow-up is done, moved or someone else's. */
export function selectIsStaleReminder(state, {id, data, timestamp}) {
  if (!id.startsWith(REMINDER_ID_PREFIX)) return false;
  const lead = selectRecord(state, 'leads', data.recordId);
  return (
    lead?.ownerId !== selectCurrentUser(state).id || Date.parse(lead.nextFollowUpAt) !== timestamp
  );
}
