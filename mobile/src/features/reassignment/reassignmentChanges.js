import {isClosedStage} from '@sunward/domain';
import {v4 as createUuid} from 'uuid';
import {enqueueChanges} from '../../sync/enqueueChanges';
import {selectRecord, selectRecords} from '../../sync/recordSelectors';

/** Returns the ids of the open deals that follow the leads `leadIds` to `ownerId`. */
export function selectFollowingDealIds(state, leadIds, ownerId) {
  const movingLeadIds = new Set(
    leadIds.filter(leadId => selectRecord(state, 'leads', leadId)?.ownerId !== ownerId),
  );
  return selectRecords(state, 'deals')
    .filter(deal => movingLeadIds.has(deal.leadId) && !isClosedStage(deal.stage))
    .map(deal => deal.id);
}

function enqueueReassignment({operation, leadIds, fields}) {
  return (dispatch, getState) => {
    const followingDealIds = selectFollowingDealIds(getState(), fields.leadIds, fields.ownerId);
    // The entry spans many records, so `recordId` identifies the reassignment itself.
    const recordId = createUuid();
    return dispatch(
      enqueueChanges([{operation, recordId, leadIds, fields, context: {followingDealIds}}]),
    );
  };
}

/** Queues one entry that moves `leads`, with their open deals, to `ownerId`. */
export function reassignLeads(leads, {ownerId}) {
  const leadIds = leads.map(lead => lead.id);
  return enqueueReassignment({
    operation: 'reassignLeads',
    leadIds,
    fields: {ownerId, leadIds, dealIds: []},
  });
}

/** Queues one entry that moves `deals`, and their leads if `shouldMoveLeads`, to `ownerId`. */
export function reassignDeals(deals, {ownerId, shouldMoveLeads}) {
  const leadIds = [...new Set(deals.map(deal => deal.leadId))];
  return enqueueReassignment({
    operation: 'reassignDeals',
    leadIds,
    fields: {ownerId, leadIds: shouldMoveLeads ? leadIds : [], dealIds: deals.map(deal => deal.id)},
  });
}
