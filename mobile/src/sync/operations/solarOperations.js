import {lruMemoize} from '@reduxjs/toolkit';
import {hideLocalRecord} from './localChanges';

/**
 * Returns the operation that creates or edits a deal's only record of `recordType`, which shares
 * the deal's id. The `baseRecord` of a first save holds the defaults and a null `updatedAt`.
 */
function createDealRecordOperation({recordType, label, pathSegment}) {
  return {
    recordType,
    label,
    buildRequest: ({recordId, fields, baseUpdatedAt}) => ({
      method: 'patch',
      url: `/deals/${recordId}/${pathSegment}`,
      data: {...fields, updatedAt: baseUpdatedAt},
    }),
    getLocalChanges: ({recordId, baseRecord, fields}) => [
      {
        type: recordType,
        id: recordId,
        apply: lruMemoize(record => ({...(record ?? baseRecord), ...fields})),
      },
    ],
  };
}

export const solarOperations = {
  saveSiteSurvey: createDealRecordOperation({
    recordType: 'siteSurveys',
    label: 'Site survey',
    pathSegment: 'site-survey',
  }),
  saveProposal: createDealRecordOperation({
    recordType: 'proposals',
    label: 'Proposal',
    pathSegment: 'proposal',
  }),
  deleteSitePhoto: {
    recordType: 'sitePhotos',
    label: 'Site photo deleted',
    isDoneWhenNotFound: true,
    buildRequest: ({recordId}) => ({method: 'delete', url: `/site-photos/${recordId}`}),
    getLocalChanges: ({recordId}) => [hideLocalRecord('sitePhotos', recordId)],
    getRemovals: ({recordId}) => [{type: 'sitePhotos', id: recordId}],
  },
};
