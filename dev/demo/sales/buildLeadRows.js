import {randomUUID} from 'node:crypto';
import {
  DEFAULT_PROBABILITY_BY_STAGE,
  isClosedStage,
  LEAD_DEFAULTS,
  OPEN_DEAL_STAGES,
} from '@sunward/domain';
import {ACTIVITY_BY_STAGE} from './vocabulary.js';

function listVisitedStages(stage) {
  if (stage === 'won') return [...OPEN_DEAL_STAGES, 'won'];
  if (stage === 'lost') return ['prospect', 'site_survey', 'proposal', 'lost'];
  return OPEN_DEAL_STAGES.slice(0, OPEN_DEAL_STAGES.indexOf(stage) + 1);
}

/** The changes are evenly spaced in time, and the last is at `lastChangedAt`. */
function buildStageChanges(deal, lastChangedAt) {
  const stages = listVisitedStages(deal.stage);
  const intervalMs = (lastChangedAt - deal.createdAt) / (stages.length - 1);

  return stages.slice(1).map((to, index) => ({
    dealId: deal.id,
    ownerId: deal.ownerId,
    from: stages[index],
    to,
    byUserId: deal.ownerId,
    at: new Date(deal.createdAt.getTime() + Math.round(intervalMs * (index + 1))),
  }));
}

function buildActivity(parentType, parent, fields) {
  const {id: parentId, ownerId} = parent;
  return {parentType, parentId, ownerId, byUserId: ownerId, ...fields};
}

function buildDealRows({lastChangedAt, ...fields}, lead, currency) {
  const deal = {
    id: randomUUID(),
    leadId: lead.id,
    ownerId: lead.ownerId,
    currency,
    probability: DEFAULT_PROBABILITY_BY_STAGE[fields.stage],
    closedAt: isClosedStage(fields.stage) ? lastChangedAt : null,
    lostReason: null,
    ...fields,
  };
  const stageChanges = buildStageChanges(deal, lastChangedAt);
  const activities = stageChanges
    .filter(({to}) => to in ACTIVITY_BY_STAGE)
    .map(({to, at}) => buildActivity('deal', deal, {...ACTIVITY_BY_STAGE[to], at}));
  return {deals: [deal], stageChanges, activities};
}

/** Returns the rows, by record type, of one featured or generated lead. */
export function buildLeadRows({activities = [], deal, ...fields}, {ownerId, currency}) {
  const lead = {...LEAD_DEFAULTS, id: randomUUID(), ownerId, ...fields};
  const dealRows = deal
    ? buildDealRows(deal, lead, currency)
    : {deals: [], stageChanges: [], activities: []};

  return {
    ...dealRows,
    leads: [lead],
    activities: [
      ...activities.map(activity => buildActivity('lead', lead, activity)),
      ...dealRows.activities,
    ],
  };
}
