import {createSelector} from '@reduxjs/toolkit';
import {getLeadName} from '@sunward/domain';
import {selectCurrentUser} from '../../sync/sessionSlice';
import {joinDetails} from '../../utils/formatText';
import {selectLeads} from '../leads/leadSelectors';

// Android holds at most 50 scheduled notifications, and iOS 64.
const MAX_REMINDER_COUNT = 48;

function compareFollowUps(left, right) {
  if (left.nextFollowUpAt === right.nextFollowUpAt) return left.id < right.id ? -1 : 1;
  return left.nextFollowUpAt < right.nextFollowUpAt ? -1 : 1;
}

/** Returns the user's own leads that have a follow-up, earliest first. */
export const selectOwnFollowUps = createSelector(
  [selectLeads, state => selectCurrentUser(state).id],
  (leads, userId) =>
    leads.filter(lead => lead.nextFollowUpAt && lead.ownerId === userId).sort(compareFollowUps),
);

function buildReminder(lead, isExact) {
  const {id, ownerId, phone, company, address, nextFollowUpAt} = lead;
  return {
    id: `reminder-${id}`,
    title: `Follow up with ${getLeadName(lead)}`,
    body: joinDetails(company, address) || 'Your follow-up is due now',
    timestamp: Date.parse(nextFollowUpAt),
    hasCallAction: Boolean(phone),
    // `isExact` makes a reminder differ, and so be scheduled again, when that permission changes.
    data: {recordType: 'lead', recordId: id, ...(phone && {phone}), userId: ownerId, isExact},
  };
}

/**
 * Returns the reminders that the system should hold for the sorted `followUps`. One that is past
 * due stays while it is among `scheduledReminders`, since an inexact alarm can fire late.
 */
export function planReminders({followUps, scheduledReminders, now, isExact}) {
  const nowText = now.toISOString();
  const timestampsByLeadId = new Map(
    scheduledReminders.map(({data, timestamp}) => [data.recordId, timestamp]),
  );
  const isAwaited = ({id, nextFollowUpAt}) =>
    nextFollowUpAt > nowText ||
    (timestampsByLeadId.has(id) && timestampsByLeadId.get(id) === Date.parse(nextFollowUpAt));
  return followUps
    .filter(isAwaited)
    .slice(0, MAX_REMINDER_COUNT)
    .map(lead => buildReminder(lead, isExact));
}
