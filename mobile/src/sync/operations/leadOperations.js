import {LEAD_DEFAULTS} from '@sunward/domain';
import {
  addLocalRecord,
  buildCreatedRecord,
  hideLocalRecord,
  patchLocalRecord,
} from './localChanges';
import {listOwnerChanges} from './reassignmentOperations';
import {buildCreateRequest, buildPatchRequest} from './requests';

function listDeletedRecords({recordId, context}) {
  return [{type: 'leads', id: recordId}, ...context.dealIds.map(id => ({type: 'deals', id}))];
}

export const leadOperations = {
  createLead: {
    recordType: 'leads',
    label: 'New lead',
    isCreate: true,
    buildRequest: entry => buildCreateRequest('/leads', entry),
    getLocalChanges: entry => [
      addLocalRecord('leads', buildCreatedRecord(entry, {...LEAD_DEFAULTS, ownerId: entry.userId})),
    ],
  },
  updateLead: {
    recordType: 'leads',
    label: 'Lead edited',
    buildRequest: entry => buildPatchRequest('/leads', entry),
    getLocalChanges: ({recordId, fields, context}) => [
      patchLocalRecord('leads', recordId, () => fields),
      ...listOwnerChanges('deals', context.followingDealIds ?? [], fields.ownerId),
    ],
  },
  deleteLead: {
    recordType: 'leads',
    label: 'Lead deleted',
    isDoneWhenNotFound: true,
    buildRequest: entry => ({method: 'delete', url: `/leads/${entry.recordId}`}),
    getLocalChanges: entry =>
      listDeletedRecords(entry).map(({type, id}) => hideLocalRecord(type, id)),
    getRemovals: listDeletedRecords,
  },
  restoreLead: {
    recordType: 'leads',
    label: 'Lead restored',
    buildRequest: entry => ({method: 'post', url: `/leads/${entry.recordId}/restore`}),
    getLocalChanges: entry => [addLocalRecord('leads', entry.baseRecord)],
  },
};
