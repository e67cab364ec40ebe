import {queryRow} from '../../database/queries.js';
import {buildWhereClause} from '../../database/sqlFragments.js';
import {getSelectList} from './recordReads.js';
import {getLiveRecordScope} from './recordScope.js';
import {buildRemovalScopeClause} from './removals.js';
import {SYNCED_TYPES} from './syncedTypes.js';

export const SYNC_PAGE_SIZE = 2000;

/** Returns the condition for rows of `type` after `position` in (version, type, id) order. */
function buildPositionClause(type, position) {
  if (position === null || type < position.type) return 'change_version > $version';
  if (type > position.type) return 'change_version >= $version';
  return '(change_version, id) > ($version, $lastId)';
}

function buildKeysSql({type, keySource, scopeClause, position}) {
  return `(
    SELECT change_version AS version, '${type}' COLLATE "C" AS type, id FROM ${keySource}
    WHERE ${scopeClause} AND ${buildPositionClause(type, position)}
    ORDER BY change_version, id LIMIT ${SYNC_PAGE_SIZE + 1}
  )`;
}

function buildRecordsSql({type, tableName, selectList}) {
  return `(
    SELECT coalesce(array_to_json(array_agg(page_record)), '[]') FROM (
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
    scopeClause: `${buildRemovalScopeClause(user)} AND change_version > $baseVersion`,
  };
  return [...recordSources, removalSource];
}

/**
 * Returns the page after the cursor: one array per synced type, `removals`, the team's versions,
 * and `lastPosition` if more rows follow. It is one statement, and therefore one snapshot.
 */
export function querySyncPage(user, {baseVersion, position}) {
  const sources = listSources(user);
  return queryRow(
    `WITH candidates AS (
       ${sources.map(source => buildKeysSql({...source, position})).join(' UNION ALL ')}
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
     FROM teams WHERE id = $teamId`,
    {
      bind: {
        teamId: user.teamId,
        ownerId: user.id,
        userId: user.id,
        deleted: false,
        baseVersion,
        version: position?.version ?? baseVersion,
        lastId: position?.id,
      },
    },
  );
}
