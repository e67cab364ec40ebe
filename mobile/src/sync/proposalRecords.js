import {PROPOSAL_DEFAULTS} from '@sunward/domain';
import {listDealRecordChanges, selectDealRecord} from './dealRecords';

export function selectProposal(state, dealId) {
  return selectDealRecord(state, 'proposals', dealId, PROPOSAL_DEFAULTS);
}

export function listProposalChanges(deal, baseProposal, fields) {
  return listDealRecordChanges('saveProposal', deal, baseProposal, fields);
}
