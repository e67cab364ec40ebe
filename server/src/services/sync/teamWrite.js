import {queryRow, runTransaction} from '../../database/queries.js';
import {publishSyncHint} from '../../realtime/publisher.js';
import {SYNCED_TYPES} from './syncedTypes.js';

const LOCK_TEAM_SQL = `
  UPDATE teams SET change_version = change_version + 1 WHERE id = $teamId
  RETURNING change_version AS "changeVersion",
    ARRAY(SELECT id FROM users WHERE team_id = $teamId AND role = 'manager') AS "managerIds"`;

/**
 * Takes the team's row lock and its next change version. The lock is held until commit, so a
 * team's versions become visible in order and a sync cursor never skips a row.
 */
async function lockTeam(teamId, transaction) {
  const team = await queryRow(LOCK_TEAM_SQL, {bind: {teamId}, transaction, isPrepared: true});
  if (!team) throw new RangeError(`teamId names no team, received ${teamId}`);
  const now = new Date().toISOString();
  return {...team, teamId, transaction, now, changes: new Map(), affectedUserIds: new Set()};
}

/**
 * Runs `callback(writesByTeamId, transaction)` in one transaction that locks each of `teamIds`, and
 * tells the affected users to pull after the commit. Every query in `callback` must use it.
 */
export async function runTeamWrites(teamIds, callback) {
  const writesByTeamId = {};
  const result = await runTransaction(async transaction => {
    // A fixed lock order prevents deadlocks.
    for (const teamId of [...new Set(teamIds)].sort()) {
      writesByTeamId[teamId] = await lockTeam(teamId, transaction);
    }
    return callback(writesByTeamId, transaction);
  });
  publishSyncHint(Object.values(writesByTeamId).flatMap(write => [...write.affectedUserIds]));
  return result;
}

/** Runs `callback(write)` in a transaction that holds the lock of one team. */
export function runTeamWrite(teamId, callback) {
  return runTeamWrites([teamId], writesByTeamId => callback(writesByTeamId[teamId]));
}

/** Adds the users who see `record` to those who are told to pull. */
export function addAffectedUsers(write, type, record) {
  const {visibility} = SYNCED_TYPES[type];
  if (visibility === 'user') write.affectedUserIds.add(record.userId);
  if (visibility === 'owner') {
    for (const userId of [record.ownerId, ...write.managerIds]) write.affectedUserIds.add(userId);
  }
}

/** Notes that `write` changed `record`. A record changed twice keeps its first `previousUpdatedAt`. */
export function trackChange(write, {type, record, previousUpdatedAt}) {
  const key = `${type}:${record.id}`;
  write.changes.set(key, {type, previousUpdatedAt, ...write.changes.get(key), record});
  addAffectedUsers(write, type, record);
}

/** Returns the device's `time`, or the time of `write` if it is absent or later. */
export function clampToWriteTime(write, time) {
  return time && time < write.now ? time : write.now;
}
