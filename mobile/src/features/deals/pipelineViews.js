import {CLOSED_DEAL_STAGES, createWonThisMonthFilter, OPEN_DEAL_STAGES} from '@sunward/domain';

export const PIPELINE_VIEWS = {
  open: {label: 'Open', stages: OPEN_DEAL_STAGES},
  closed: {label: 'Won and lost', stages: CLOSED_DEAL_STAGES},
  wonThisMonth: {label: 'Won this month', stages: ['won'], createFilter: createWonThisMonthFilter},
};

/** Returns the `deals` that belong to `view` at `now` and, unless it is null, to `ownerId`. */
export function filterDeals(deals, {view, ownerId}, now) {
  const {stages, createFilter} = PIPELINE_VIEWS[view];
  const matches = deals.filter(
    deal => stages.includes(deal.stage) && (!ownerId || deal.ownerId === ownerId),
  );
  return createFilter ? matches.filter(createFilter(now)) : matches;
}

/** Returns `{stage, deals}` for each stage of `view`, keeping the order of `deals`. */
export function groupDealsByStage(deals, view) {
  return PIPELINE_VIEWS[view].stages.map(stage => ({
    stage,
    deals: deals.filter(deal => deal.stage === stage),
  }));
}
