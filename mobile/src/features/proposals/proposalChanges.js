import {enqueueChanges} from '../../sync/enqueueChanges';
import {listProposalChanges} from '../../sync/proposalRecords';

/** `baseProposal` is the proposal as the user saw it when they began to edit. */
export function saveProposal(deal, baseProposal, fields) {
  return enqueueChanges(listProposalChanges(deal, baseProposal, fields));
}
