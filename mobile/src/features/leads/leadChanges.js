import {v4 as createUuid} from 'uuid';
import {editOutbox, enqueueChanges} from '../../sync/enqueueChanges';
import {selectOutboxEntries} from '../../sync/outboxSlice';
import {getSendDelay} from '../../sync/sendOutbox';
import {getChangedFields} from '../../utils/getChangedFields';
import {selectFollowingDealIds} from '../reassignment/reassignmentChanges';
import {selectLeadDeals} from './leadSelectors';

export const UNDO_DURATION_MS = 10_000;
// The snackbar appears only after the entry is on disk, so the entry must outlast it slightly.
const UNDO_MARGIN_MS = 500;

/** Returns the change that creates a lead from validated `fields`. */
export function buildLeadCreation(fields) {
  const leadId = createUuid();
  return {operation: 'createLead', recordId: leadId, leadIds: [leadId], fields};
}

/** Returns the changes, none or one, that give `baseLead` the values in `fields`. */
export function listLeadUpdates(baseLead, fields) {
  const changedFields = getChangedFields(baseLead, fields);
  if (Object.keys(changedFields).length === 0) return [];
  return [
    {
      operation: 'updateLead',
      recordId: baseLead.id,
      leadIds: [baseLead.id],
      fields: changedFields,
      baseRecord: baseLead,
    },
  ];
}

/** Resolves with the new lead's id. */
export function createLead(fields) {
  return async dispatch => {
    const change = buildLeadCreation(fields);
    await dispatch(enqueueChanges([change]));
    return change.recordId;
  };
}

/** `baseLead` is the lead as the user saw it when they began to edit. */
export function updateLead(baseLead, fields) {
  return (dispatch, getState) => {
    const changes = listLeadUpdates(baseLead, fields).map(change => {
      const {ownerId} = change.fields;
      if (!ownerId) return change;
      return {
        ...change,
        context: {followingDealIds: selectFollowingDealIds(getState(), [baseLead.id], ownerId)},
      };
    });
    return dispatch(enqueueChanges(changes));
  };
}

/** Hides `lead` at once and sends the delete after the undo period. Resolves with the entry. */
export function deleteLead(lead) {
  return async (dispatch, getState) => {
    const [entry] = await dispatch(
      enqueueChanges([
        {
          operation: 'deleteLead',
          recordId: lead.id,
          leadIds: [lead.id],
          context: {dealIds: selectLeadDeals(getState(), lead.id).map(deal => deal.id)},
          sendAfter: Date.now() + UNDO_DURATION_MS + UNDO_MARGIN_MS,
        },
      ]),
    );
    return entry;
  };
}

/** Takes back the delete `entry`, with a restore if the server may already have received it. */
export function undoLeadDeletion(entry) {
  return (dispatch, getState) => {
    const isWaiting =
      getSendDelay(entry) > 0 && selectOutboxEntries(getState()).some(({id}) => id === entry.id);
    if (isWaiting) return dispatch(editOutbox({removedIds: [entry.id]}));
    return dispatch(
      enqueueChanges([
        {
          operation: 'restoreLead',
          recordId: entry.recordId,
          leadIds: entry.leadIds,
          baseRecord: entry.lead,
        },
      ]),
    );
  };
}
