import {isManager, reportQuerySchema, validateFields} from '@sunward/domain';
import {ForbiddenError} from '../../errors.js';
import {
  calculateBreakdowns,
  calculateMemberTotals,
  calculateOpenValue,
  calculateTotals,
  listOtherCurrencies,
} from './reportFigures.js';
import {
  countLostReasons,
  groupClosedDeals,
  groupCreatedLeads,
  groupOpenDeals,
  listReportedUsers,
} from './reportQueries.js';

function getScopeAttributes(user, scope) {
  if (scope === 'me') return {teamId: user.teamId, ownerId: user.id};
  if (!isManager(user)) throw new ForbiddenError('Only a manager can see the team’s report');
  return {teamId: user.teamId};
}

async function getPreviousTotals(where, range, currency) {
  const [leadGroups, dealGroups] = await Promise.all([
    groupCreatedLeads(where, range),
    groupClosedDeals(where, range),
  ]);
  return {...range, ...calculateTotals({leadGroups, dealGroups}, currency)};
}

async function listMembers(teamId, groups, currency) {
  const ownerIds = new Set([...groups.leadGroups, ...groups.dealGroups].map(row => row.ownerId));
  return calculateMemberTotals(await listReportedUsers(teamId, [...ownerIds]), groups, currency);
}

export async function getReport({user, organization: {currency}}, query) {
  const fields = validateFields(reportQuerySchema, query);
  const {from, to, previousFrom, previousTo, scope = 'me'} = fields;
  const where = getScopeAttributes(user, scope);

  const [leadGroups, closedGroups, openGroups, lostReasons, previous] = await Promise.all([
    groupCreatedLeads(where, {from, to}),
    groupClosedDeals(where, {from, to}),
    groupOpenDeals(where),
    countLostReasons(where, {from, to}),
    previousFrom ? getPreviousTotals(where, {from: previousFrom, to: previousTo}, currency) : null,
  ]);
  const groups = {leadGroups, dealGroups: [...closedGroups, ...openGroups]};

  return {
    from,
    to,
    scope,
    currency,
    ...calculateTotals(groups, currency),
    openValue: calculateOpenValue(groups, currency),
    ...calculateBreakdowns(groups, currency),
    lostReasons,
    otherCurrencies: listOtherCurrencies(groups, currency),
    previous,
    members: scope === 'team' ? await listMembers(user.teamId, groups, currency) : null,
  };
}
