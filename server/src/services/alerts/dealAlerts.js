import {DEAL_STAGE_LABELS, isClosedStage} from '@sunward/domain';
import {createNotifications, groupByRecipient} from './createNotifications.js';

const FIELD_LABELS = {
  title: 'title',
  value: 'value',
  probability: 'probability',
  expectedCloseAt: 'close date',
  lostReason: 'lost reason',
};
const listFormat = new Intl.ListFormat('en-GB');

function describeClosure(deal, actor) {
  const body = [`Marked ${deal.stage} by ${actor.name}`, deal.lostReason].filter(Boolean);
  return {isClosure: true, title: `Deal ${deal.stage}: ${deal.title}`, body: body.join(' · ')};
}

/** Returns `{title, body, isClosure?, isAssignment?}`, or null if nothing of note changed. */
function describeChange(deal, previousDeal, actor) {
  const hasMoved = Boolean(previousDeal) && deal.stage !== previousDeal.stage;
  if (hasMoved && isClosedStage(deal.stage)) return describeClosure(deal, actor);
  if (deal.ownerId !== previousDeal?.ownerId) {
    const body = `Assigned to you by ${actor.name}`;
    return {isAssignment: true, title: `New deal: ${deal.title}`, body};
  }
  const title = `Deal updated: ${deal.title}`;
  if (hasMoved) return {title, body: `${actor.name} moved it to ${DEAL_STAGE_LABELS[deal.stage]}`};
  const changedLabels = Object.keys(FIELD_LABELS)
    .filter(name => deal[name] !== previousDeal[name])
    .map(name => FIELD_LABELS[name]);
  if (changedLabels.length === 0) return null;
  return {title, body: `${actor.name} changed the ${listFormat.format(changedLabels)}`};
}

function buildDealContent(changes, actor) {
  if (changes.length === 1) {
    const [{deal, description}] = changes;
    const {title, body} = description;
    return {recordType: 'deal', recordId: deal.id, title, body};
  }
  const dealCount = changes.length.toLocaleString('en');
  const summary = changes.every(({description}) => description.isAssignment)
    ? {title: `${dealCount} new deals`, body: `Assigned to you by ${actor.name}`}
    : {title: `${dealCount} deals updated`, body: `Changed by ${actor.name}`};
  return {recordType: 'deal', recordId: null, ...summary};
}

/**
 * Alerts the owners of `deals`, which `actor` changed, and the managers when one is won or lost:
 * one alert per user, a summary for several deals. `previousDeals` holds the deals before the
 * change; a deal that is absent from it counts as newly assigned to its owner.
 */
export function notifyDealsChanged(write, {deals, previousDeals = [], actor}) {
  const previousDealsById = new Map(previousDeals.map(deal => [deal.id, deal]));
  const changes = deals
    .map(deal => ({deal, description: describeChange(deal, previousDealsById.get(deal.id), actor)}))
    .filter(({description}) => description !== null);
  const getRecipientIds = ({deal, description}) =>
    description.isClosure ? [deal.ownerId, ...write.managerIds] : [deal.ownerId];
  return createNotifications(write, {
    kind: 'deal_update',
    itemsByUserId: groupByRecipient(changes, getRecipientIds, actor),
    buildContent: ownChanges => buildDealContent(ownChanges, actor),
  });
}
