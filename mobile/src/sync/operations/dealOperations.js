import {buildDealPatch, DEAL_DEFAULTS, isClosedStage} from '@sunward/domain';
import {addLocalRecord, buildCreatedRecord, patchLocalRecord} from './localChanges';
import {buildCreateRequest, buildPatchRequest} from './requests';

function markLeadConverted(leadId) {
  return patchLocalRecord('leads', leadId, () => ({status: 'converted'}));
}

function getStageMoveChanges({id, recordId, baseRecord, fields, userId, createdAt}) {
  if (!fields.stage || fields.stage === baseRecord.stage) return [];
  const stageChange = {
    id,
    dealId: recordId,
    from: baseRecord.stage,
    to: fields.stage,
    byUserId: userId,
    at: createdAt,
  };
  return [
    addLocalRecord('stageChanges', stageChange),
    ...(isClosedStage(fields.stage) ? [markLeadConverted(baseRecord.leadId)] : []),
  ];
}

export const dealOperations = {
  convertLead: {
    recordType: 'deals',
    label: 'New deal',
    isCreate: true,
    buildRequest: entry => buildCreateRequest(`/leads/${entry.leadIds[0]}/convert`, entry),
    getLocalChanges: entry => {
      const [leadId] = entry.leadIds;
      const defaults = {
        ...DEAL_DEFAULTS,
        leadId,
        ownerId: entry.lead.ownerId,
        currency: entry.context.currency,
      };
      return [
        addLocalRecord('deals', buildCreatedRecord(entry, defaults)),
        markLeadConverted(leadId),
      ];
    },
  },
  updateDeal: {
    recordType: 'deals',
    label: 'Deal edited',
    buildRequest: entry =>
      buildPatchRequest(
        '/deals',
        entry,
        entry.fields.stage && {changedAt: entry.createdAt, stageChangeId: entry.id},
      ),
    getLocalChanges: entry => [
      patchLocalRecord('deals', entry.recordId, deal =>
        buildDealPatch(deal, entry.fields, entry.createdAt),
      ),
      ...getStageMoveChanges(entry),
    ],
  },
};
