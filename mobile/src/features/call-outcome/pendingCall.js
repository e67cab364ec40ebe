import {buildCallLeadPatch, formatCallSummary} from '@sunward/domain';
import {enqueueChanges} from '../../sync/enqueueChanges';
import {selectStoredValue, updateStoredValue} from '../../sync/storedValues';
import {logError} from '../../utils/logError';
import {buildActivityCreation} from '../activities/activityChanges';
import {listLeadUpdates} from '../leads/leadChanges';

// After this long, the user is opening the app for something other than the call.
const MAX_CALL_AGE_MS = 4 * 60 * 60 * 1000;

/**
 * Returns the last call without an outcome, as `{leadId, dealId?, startedAt, hasReturned}`, or null.
 * It is stored, because the system can end the app while the user is on the phone.
 */
export function selectPendingCall(state) {
  return selectStoredValue(state, 'user', 'pendingCall') ?? null;
}

function updatePendingCall(getNextCall) {
  return updateStoredValue('user', 'pendingCall', getNextCall);
}

export function savePendingCall({leadId, dealId}) {
  return updatePendingCall(() => ({leadId, dealId, startedAt: Date.now(), hasReturned: false}));
}

/** Notes that the user is back from the dialer, or forgets a call that is too old. */
export function markCallReturned() {
  return updatePendingCall(call =>
    call && Date.now() - call.startedAt <= MAX_CALL_AGE_MS ? {...call, hasReturned: true} : null,
  );
}

/**
 * Clears the call with `startedAt`, and leaves a later one. It never rejects: at worst, the next
 * launch offers the sheet again.
 */
export function clearPendingCall({startedAt}) {
  return dispatch =>
    dispatch(updatePendingCall(call => (call?.startedAt === startedAt ? null : call))).catch(
      error => logError('clear the call', error),
    );
}

/**
 * Logs the call on `deal`, or on `lead` without one, and updates `lead` in one atomic save. `values`
 * follow `callOutcomeSchema`.
 */
export function saveCallOutcome({lead, deal}, values) {
  const parent = {type: deal ? 'deal' : 'lead', id: (deal ?? lead).id, leadId: lead.id};
  return enqueueChanges([
    buildActivityCreation(parent, {type: 'call', text: formatCallSummary(values)}),
    ...listLeadUpdates(lead, buildCallLeadPatch(lead, values)),
  ]);
}
