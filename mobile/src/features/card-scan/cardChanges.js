import {assertNoFieldErrors, getLeadRuleErrors} from '@sunward/domain';
import {enqueueChanges} from '../../sync/enqueueChanges';
import {buildLeadCreation, listLeadUpdates} from '../leads/leadChanges';
import {getCardUpdates} from './cardFields';

function enqueueWithPhoto(changes, {leadId, fileName}) {
  return async dispatch => {
    await dispatch(
      enqueueChanges(changes, [{purpose: 'card', fileName, leadId, parentId: leadId}]),
    );
    return leadId;
  };
}

/** Creates a lead from validated `fields`, with the photo `fileName`. Resolves with its id. */
export function createLeadFromCard(fields, fileName) {
  assertNoFieldErrors(getLeadRuleErrors(fields));
  const change = buildLeadCreation({...fields, source: 'card_scan'});
  return enqueueWithPhoto([change], {leadId: change.recordId, fileName});
}

/** Gives `baseLead` the filled members of `fields` and the photo `fileName`. Resolves with its id. */
export function updateLeadFromCard(baseLead, fields, fileName) {
  const changes = listLeadUpdates(baseLead, getCardUpdates(baseLead, fields));
  return enqueueWithPhoto(changes, {leadId: baseLead.id, fileName});
}
