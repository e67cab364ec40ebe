import {enqueueChanges} from '../../sync/enqueueChanges';
import {listProposalChanges, selectProposal} from '../../sync/proposalRecords';
import {listLeadUpdates} from '../leads/leadChanges';

/** Saves the size to `lead` and the `assumptions` to the proposal of `deal`. Either may be absent. */
export function saveEstimate({lead, deal, assumptions}) {
  return (dispatch, getState) => {
    const leadChanges = lead ? listLeadUpdates(lead, {systemSizeKw: assumptions.systemSizeKw}) : [];
    const proposalChanges = deal
      ? listProposalChanges(deal, selectProposal(getState(), deal.id), {estimate: assumptions})
      : [];
    return dispatch(enqueueChanges([...leadChanges, ...proposalChanges]));
  };
}
