import {isManager} from '@sunward/domain';
import {queryRows} from '../../database/queries.js';
import {buildWhereClause} from '../../database/sqlFragments.js';
import {SYNCED_TYPES} from './syncedTypes.js';

// A removal says that a record left the scope of an audience. `userColumn` holds the user to whom
// the record belonged. An 'owner' removal is not for managers, who still see a reassigned record.
const REMOVAL_RULES_BY_VISIBILITY = {
  owner: {userColumn: 'owner_id', deletionAudience: 'owner_and_managers'},
  user: {userColumn: 'user_id', deletionAudience: 'user'},
  team: {userColumn: 'id', deletionAudience: 'team'},
};

async function addRemovals(write, type, where, audience) {
  const {model, visibility} = SYNCED_TYPES[type];
  const {userColumn} = REMOVAL_RULES_BY_VISIBILITY[visibility];
  await queryRows(
    `INSERT INTO sync_removals (team_id, user_id, audience, record_type, record_id, change_version)
     SELECT team_id, ${userColumn}, $audience, $removedType, id, $removalVersion
     FROM ${model.tableName} WHERE ${buildWhereClause(model, where)}`,
    {
      bind: {...where, audience, removedType: type, removalVersion: write.changeVersion},
      transaction: write.transaction,
    },
  );
}

/** Records that the records matching `where` are about to leave their current owners. */
export function addReassignmentRemovals(write, type, where) {
  return addRemovals(write, type, where, 'owner');
}

/** Records that the records matching `where` are about to leave everyone who sees them. */
export function addDeletionRemovals(write, type, where) {
  const {deletionAudience} = REMOVAL_RULES_BY_VISIBILITY[SYNCED_TYPES[type].visibility];
  return addRemovals(write, type, where, deletionAudience);
}

/** Withdraws the removals that say the records matching `where` left the scope they are now in. */
export async function clearRemovals(write, type, where) {
  const {model, visibility} = SYNCED_TYPES[type];
  const {tableName} = model;
  const {userColumn} = REMOVAL_RULES_BY_VISIBILITY[visibility];
  await queryRows(
    `DELETE FROM sync_removals USING ${tableName}
     WHERE sync_removals.record_type = $removedType
       AND sync_removals.record_id = ${tableName}.id
       AND sync_removals.team_id = ${tableName}.team_id
       AND sync_removals.user_id = ${tableName}.${userColumn}
       AND ${buildWhereClause(model, where)}`,
    {bind: {...where, removedType: type}, transaction: write.transaction},
  );
}

/** Returns the condition for the removals that concern `user`, given `$teamId` and `$userId`. */
export function buildRemovalScopeClause(user) {
  const audienceClause = isManager(user)
    ? "audience IN ('team', 'owner_and_managers') OR (audience = 'user' AND user_id = $userId)"
    : "audience = 'team' OR user_id = $userId";
  return `team_id = $teamId AND (${audienceClause})`;
}
