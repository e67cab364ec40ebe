import {isClosedStage} from './deals.js';
import {OPEN_DEAL_STAGES} from './enums.js';
import {getPeriodRange, isInRange} from './periods.js';

/**
 * Returns the lead filters behind the dashboard tiles at `now`, so that a tile and the list it
 * opens agree. "Due today" runs from `now` to local midnight and never overlaps "overdue".
 */
export function createLeadFilters(now) {
  const today = getPeriodRange('day', now);
  const nowTime = now.toISOString();
  const restOfToday = {from: nowTime, to: today.to};
  return {
    newToday: lead => isInRange(lead.createdAt, today),
    dueToday: lead => isInRange(lead.nextFollowUpAt, restOfToday),
    overdue: lead => lead.nextFollowUpAt !== null && lead.nextFollowUpAt < nowTime,
  };
}

export function createWonThisMonthFilter(now) {
  const month = getPeriodRange('month', now);
  return deal => deal.stage === 'won' && isInRange(deal.closedAt, month);
}

/** Returns the lead tiles' figures and the overdue and due-today leads, earliest first. */
export function calculateLeadFigures(leads, now) {
  const filters = createLeadFilters(now);
  const overdueLeads = leads.filter(filters.overdue);
  const dueTodayLeads = leads.filter(filters.dueToday);
  return {
    newTodayCount: leads.filter(filters.newToday).length,
    dueTodayCount: dueTodayLeads.length,
    overdueCount: overdueLeads.length,
    followUpLeads: [...overdueLeads, ...dueTodayLeads].sort((left, right) =>
      left.nextFollowUpAt < right.nextFollowUpAt ? -1 : 1,
    ),
  };
}

/** Returns the totals of the open deals. Only deals in `currency` add to an amount. */
export function calculatePipelineFigures(deals, currency) {
  const stages = Object.fromEntries(OPEN_DEAL_STAGES.map(stage => [stage, {count: 0, value: 0}]));
  let openCount = 0;
  let openValue = 0;
  let weightedValue = 0;
  for (const deal of deals) {
    const stageTotals = stages[deal.stage];
    if (!stageTotals) continue;
    const value = deal.currency === currency ? deal.value : 0;
    stageTotals.count += 1;
    stageTotals.value += value;
    openCount += 1;
    openValue += value;
    weightedValue += (value * deal.probability) / 100;
  }
  return {stages, openCount, openValue, weightedValue: Math.round(weightedValue)};
}

/** Returns the total system size, in kW, of the leads that have an open deal. */
export function sumOpenSystemSize(leads, deals) {
  const leadIds = new Set(
    deals.filter(deal => !isClosedStage(deal.stage)).map(deal => deal.leadId),
  );
  let totalKw = 0;
  for (const lead of leads) {
    if (lead.systemSizeKw && leadIds.has(lead.id)) totalKw += lead.systemSizeKw;
  }
  return totalKw;
}
