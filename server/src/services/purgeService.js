import {DELETED_LEAD_RETENTION_DAY_COUNT} from '@sunward/domain';
import {subHours} from 'date-fns';
import {queryRows} from '../database/queries.js';
import {runTeamWrite} from './sync/teamWrite.js';

/** Foreign keys take each purged lead's deals, and everything that hangs off either, with it. */
async function purgeTeam({teamId, transaction}, cutoffTime) {
  const options = {bind: {teamId, cutoffTime}, transaction};
  await queryRows(
    'DELETE FROM leads WHERE team_id = $teamId AND deleted AND deleted_at < $cutoffTime',
    options,
  );
  // A cursor from before `purged_version` has missed removals, so its device must reset.
  await queryRows(
    `WITH purged AS (
       DELETE FROM sync_removals WHERE team_id = $teamId AND created_at < $cutoffTime
       RETURNING change_version
     )
     UPDATE teams
     SET purged_version = GREATEST(purged_version, (SELECT max(change_version) FROM purged))
     WHERE id = $teamId`,
    options,
  );
}

/** Deletes the leads, removals and idempotency keys past retention, and whatever has expired. */
export async function purgeExpiredData(now = new Date()) {
  const cutoffTime = subHours(now, DELETED_LEAD_RETENTION_DAY_COUNT * 24);
  const teams = await queryRows(
    `SELECT team_id AS id FROM leads WHERE deleted AND deleted_at < $cutoffTime
     UNION SELECT team_id FROM sync_removals WHERE created_at < $cutoffTime`,
    {bind: {cutoffTime}},
  );
  for (const team of teams) await runTeamWrite(team.id, write => purgeTeam(write, cutoffTime));

  const bind = {cutoffTime, now, nowMs: now.getTime()};
  await queryRows('DELETE FROM idempotency_keys WHERE created_at < $cutoffTime', {bind});
  await queryRows('DELETE FROM sessions WHERE expires_at < $now', {bind});
  await queryRows('DELETE FROM rate_limits WHERE expire < $nowMs', {bind});
}
