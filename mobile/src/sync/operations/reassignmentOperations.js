import {patchLocalRecord} from './localChanges';

/** Returns the local changes that show the records `ids` of `type` as owned by `ownerId`. */
export function listOwnerChanges(type, ids, ownerId) {
  return ids.map(id => patchLocalRecord(type, id, () => ({ownerId})));
}

function buildRequest({fields}) {
  return {method: 'post', url: '/reassignments', data: fields};
}

/** `context.followingDealIds` are the open deals that the server moves with `fields.leadIds`. */
function getLocalChanges({fields: {ownerId, leadIds, dealIds}, context}) {
  return [
    ...listOwnerChanges('leads', leadIds, ownerId),
    ...listOwnerChanges('deals', [...dealIds, ...context.followingDealIds], ownerId),
  ];
}

export const reassignmentOperations = {
  reassignLeads: {recordType: 'leads', label: 'Reassigned', buildRequest, getLocalChanges},
  reassignDeals: {recordType: 'deals', label: 'Reassigned', buildRequest, getLocalChanges},
};
