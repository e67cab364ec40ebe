import {queryRow} from '../../database/queries.js';
import {buildWhereClause} from '../../database/sqlFragments.js';
import {getSelectList} from './recordReads.js';
import {getLiveRecordScope} from './recordScope.js';
import {buildRemovalScopeClause} from './removals.js';
import {SYNCED_TYPES} from './syncedTypes.js';

const SYNC_PAGE_SIZE = 2000;
const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const SOURCE_TYPES = [...Object.keys(SYNCED_TYPES), 'removals'];

const pageSqlByRole = new Map();

// The subqueries hide two values from the planner. Given the version, it plans every pull anew,
// which takes longer than running it. Given the limit, it may sort all of a rep's rows for each page.
function buildKeysSql({type, keySource, scopeClause}) {
  return `(
    SELECT change_version AS version, '${type}' COLLATE "C" AS type, id FROM ${keySource}
    WHERE ${scopeClause}
      AND (change_version, id) > ((SELECT $${type}Version::bigint), $${type}Id)
    ORDER BY change_version, id LIMIT (SELECT ${SYNC_PAGE_SIZE + 1})
  )`;
}

function buildRecordsSql({type, tableName, selectList}) {
  return `(
    SELECT array_to_json(array_agg(page_record))::text FROM (
      SELECT ${selectList} FROM ${tableName}
      WHERE id = ANY(ARRAY(SELECT id FROM page WHERE page.type = '${type}'))
    ) AS page_record
  ) AS "${type}"`;
}

/** Rows that all teams share have no version of their own; they take the team's `shared_version`. */
function buildKeyScope(user, type) {
  const {model, visibility} = SYNCED_TYPES[type];
  if (visibility !== 'organization') {
    const scopeClause = buildWhereClause(model, getLiveRecordScope(user, type));
    return {keySource: model.tableName, scopeClause};
  }
  return {
    keySource: `(
      SELECT shared_row.id, teams.id AS team_id, teams.shared_version AS change_version
      FROM ${model.tableName} AS shared_row CROSS JOIN teams
    ) AS shared_keys`,
    scopeClause: 'team_id = $teamId',
  };
}

function listSources(user) {
  const recordSources = Object.entries(SYNCED_TYPES).map(([type, {model}]) => ({
    type,
    tableName: model.tableName,
    selectList: getSelectList(type),
    ...buildKeyScope(user, type),
  }));
  const removalSource = {
    type: 'removals',
    tableName: 'sync_removals',
    keySource: 'sync_removals',
    selectList: 'record_type AS type, record_id AS id',
    scopeClause: `${buildRemovalScopeClause(user)} AND change_version > (SELECT $baseVersion::bigint)`,
  };
  return [...recordSources, removalSource];
}

function buildPageSql(user) {
  const sources = listSources(user);
  return `
    WITH candidates AS (
      ${sources.map(buildKeysSql).join(' UNION ALL ')}
      ORDER BY version, type, id LIMIT ${SYNC_PAGE_SIZE + 1}
    ), page AS (
      SELECT * FROM candidates ORDER BY version, type, id LIMIT ${SYNC_PAGE_SIZE}
    ), last_row AS (
      SELECT * FROM page ORDER BY version DESC, type DESC, id DESC LIMIT 1
    )
    SELECT change_version AS "changeVersion", purged_version AS "purgedVersion",
      (SELECT to_json(last_row) FROM last_row
       WHERE (SELECT count(*) FROM candidates) > ${SYNC_PAGE_SIZE}) AS "lastPosition",
      ${sources.map(buildRecordsSql).join(', ')}
    FROM teams WHERE id = $teamId`;
}

/** Returns the `[version, id]` after which the rows of `type` follow the cursor. */
function getLowerBound(type, {baseVersion, position}) {
  if (position === null) return [baseVersion, MAX_UUID];
  if (type === position.type) return [position.version, position.id];
  return [type < position.type ? position.version : position.version - 1, MAX_UUID];
}

/**
 * Returns the page after `cursor`: for each synced type and for `removals`, an array as JSON text
 * or null; the team's versions; and `lastPosition` if more rows follow. It is one statement, and
 * therefore one snapshot.
 */
export function querySyncPage(user, cursor) {
  if (!pageSqlByRole.has(user.role)) pageSqlByRole.set(user.role, buildPageSql(user));
  const {baseVersion} = cursor;
  const bind = {teamId: user.teamId, ownerId: user.id, userId: user.id, baseVersion};
  for (const type of SOURCE_TYPES) {
    [bind[`${type}Version`], bind[`${type}Id`]] = getLowerBound(type, cursor);
  }
  return queryRow(pageSqlByRole.get(user.role), {bind, isPrepared: true});
}
