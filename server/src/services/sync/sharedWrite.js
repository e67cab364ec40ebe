import {queryRows} from '../../database/queries.js';
import {runTeamWrites} from './teamWrite.js';

/**
 * Runs `callback(transaction)`, which changes records of a type with 'organization' visibility, in
 * a transaction that locks every team. Each device then pulls all such records again.
 */
export async function runSharedWrite(callback) {
  const teamIds = (await queryRows('SELECT id FROM teams')).map(team => team.id);
  return runTeamWrites(teamIds, async (writesByTeamId, transaction) => {
    const users = await queryRows(
      `WITH stamped AS (UPDATE teams SET shared_version = change_version WHERE id = ANY($teamIds))
       SELECT id, team_id AS "teamId" FROM users WHERE active AND team_id = ANY($teamIds)`,
      {bind: {teamIds}, transaction},
    );
    for (const user of users) writesByTeamId[user.teamId].affectedUserIds.add(user.id);
    return callback(transaction);
  });
}
