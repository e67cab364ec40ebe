import {
  calculateConversionRate,
  isClosedStage,
  LEAD_SOURCES,
  LEAD_STATUSES,
  OPEN_DEAL_STAGES,
} from '@sunward/domain';

// These functions add up `leadGroups` and `dealGroups`, the rows of reportQueries.js.

function sumCounts(groups) {
  return groups.reduce((total, group) => total + group.count, 0);
}

/** A deal in another currency counts, but adds nothing to an amount. */
function sumValues(dealGroups, currency) {
  return dealGroups
    .filter(group => group.currency === currency)
    .reduce((total, group) => total + group.value, 0);
}

function filterGroups(groups, attribute, value) {
  return groups.filter(group => group[attribute] === value);
}

/** Returns an object with `summarize(groups)` under each of the `values` of `attribute`. */
function summarizeBy(groups, attribute, values, summarize) {
  return Object.fromEntries(
    values.map(value => [value, summarize(filterGroups(groups, attribute, value))]),
  );
}

export function calculateTotals({leadGroups, dealGroups}, currency) {
  const leadCount = sumCounts(leadGroups);
  const convertedCount = sumCounts(filterGroups(leadGroups, 'status', 'converted'));
  const wonGroups = filterGroups(dealGroups, 'stage', 'won');
  const lostGroups = filterGroups(dealGroups, 'stage', 'lost');
  return {
    leadCount,
    convertedCount,
    conversionRate: calculateConversionRate({leadCount, convertedCount}),
    wonCount: sumCounts(wonGroups),
    lostCount: sumCounts(lostGroups),
    wonValue: sumValues(wonGroups, currency),
    lostValue: sumValues(lostGroups, currency),
  };
}

export function calculateOpenValue({dealGroups}, currency) {
  return sumValues(
    dealGroups.filter(group => !isClosedStage(group.stage)),
    currency,
  );
}

export function calculateBreakdowns({leadGroups, dealGroups}, currency) {
  return {
    leadsBySource: summarizeBy(leadGroups, 'source', LEAD_SOURCES, sumCounts),
    leadsByStatus: summarizeBy(leadGroups, 'status', LEAD_STATUSES, sumCounts),
    pipelineByStage: summarizeBy(dealGroups, 'stage', OPEN_DEAL_STAGES, groups => ({
      count: sumCounts(groups),
      value: sumValues(groups, currency),
    })),
  };
}

/** Returns the amounts that the figures in `reportCurrency` leave out, one item per currency. */
export function listOtherCurrencies(groups, reportCurrency) {
  const currencies = new Set(groups.dealGroups.map(group => group.currency));
  currencies.delete(reportCurrency);
  return [...currencies].sort().map(currency => {
    const {wonValue, lostValue} = calculateTotals(groups, currency);
    return {currency, wonValue, lostValue, openValue: calculateOpenValue(groups, currency)};
  });
}

/** Returns the totals of each of `users`, highest won value first. */
export function calculateMemberTotals(users, {leadGroups, dealGroups}, currency) {
  return users
    .map(({id, name}) => {
      const ownGroups = {
        leadGroups: filterGroups(leadGroups, 'ownerId', id),
        dealGroups: filterGroups(dealGroups, 'ownerId', id),
      };
      const openValue = calculateOpenValue(ownGroups, currency);
      return {userId: id, name, ...calculateTotals(ownGroups, currency), openValue};
    })
    .sort(
      (left, right) =>
        right.wonValue - left.wonValue ||
        right.leadCount - left.leadCount ||
        left.name.localeCompare(right.name),
    );
}
