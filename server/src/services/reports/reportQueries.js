import {queryRows} from '../../database/queries.js';
import {buildWhereClause} from '../../database/sqlFragments.js';
import {Deal, Lead} from '../../models/index.js';

// In each query, `where` holds the attribute values of the report's scope, and `to` is exclusive.

const MAX_LOST_REASON_COUNT = 8;
const CLOSED_IN_RANGE = 'closed_at >= $from AND closed_at < $to';

/** Returns `{ownerId, source, status, count}` groups of the leads created in the range. */
export function groupCreatedLeads(where, {from, to}) {
  return queryRows(
    `SELECT owner_id AS "ownerId", source, status, count(*) FROM leads
     WHERE ${buildWhereClause(Lead, where)} AND NOT deleted
       AND created_at >= $from AND created_at < $to
     GROUP BY owner_id, source, status`,
    {bind: {...where, from, to}},
  );
}

function groupDeals(where, condition, bind) {
  return queryRows(
    `SELECT owner_id AS "ownerId", stage, currency, count(*), sum(value)::bigint AS value
     FROM deals WHERE ${buildWhereClause(Deal, where)} AND NOT deleted AND ${condition}
     GROUP BY owner_id, stage, currency`,
    {bind: {...where, ...bind}},
  );
}

/** Returns `{ownerId, stage, currency, count, value}` groups of the deals closed in the range. */
export function groupClosedDeals(where, {from, to}) {
  return groupDeals(where, CLOSED_IN_RANGE, {from, to});
}

/** Returns the same groups for the deals that are open now. */
export function groupOpenDeals(where) {
  return groupDeals(where, 'closed_at IS NULL');
}

/** Returns the most common `{reason, count}` of the deals lost in the range, in any letter case. */
export function countLostReasons(where, {from, to}) {
  return queryRows(
    `SELECT min(lost_reason COLLATE "C") AS reason, sum(count)::bigint AS count
     FROM (
       SELECT lost_reason, count(*) FROM deals
       WHERE ${buildWhereClause(Deal, where)} AND NOT deleted AND ${CLOSED_IN_RANGE}
         AND stage = 'lost'
       GROUP BY lost_reason
     ) AS exact_reasons
     GROUP BY lower(lost_reason) ORDER BY count DESC, reason LIMIT ${MAX_LOST_REASON_COUNT}`,
    {bind: {...where, from, to}},
  );
}

/** Returns `{id, name}` of the team's active members, and of former ones among `ownerIds`. */
export function listReportedUsers(teamId, ownerIds) {
  return queryRows(
    'SELECT id, name FROM users WHERE (team_id = $teamId AND active) OR id = ANY($ownerIds)',
    {bind: {teamId, ownerIds}},
  );
}
