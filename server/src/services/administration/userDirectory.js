import {isUuid, OPEN_DEAL_STAGES} from '@sunward/domain';
import {queryRow, queryRows} from '../../database/queries.js';
import {buildSelectList, formatTimestamp} from '../../database/sqlFragments.js';
import {NotFoundError} from '../../errors.js';
import {User} from '../../models/index.js';

const SUMMARY_ATTRIBUTES = ['id', 'name', 'email', 'role', 'active', 'isAdmin', 'teamId'];
const OWNED_CONDITION = 'owner_id = users.id AND team_id = users.team_id AND NOT deleted';

function buildSummarySelectList() {
  return `${buildSelectList(User, SUMMARY_ATTRIBUTES)}, teams.name AS "teamName",
    users.password_hash IS NOT NULL AS "hasPassword"`;
}

/** Returns every user of every team, by name. */
export function listUserSummaries() {
  return queryRows(
    `SELECT ${buildSummarySelectList()} FROM users JOIN teams ON teams.id = users.team_id
     ORDER BY lower(users.name), users.id`,
  );
}

/** Returns a user's summary with counts. An administrator never learns the records themselves. */
export async function getUserDetails(userId) {
  const user =
    isUuid(userId) &&
    (await queryRow(
      `SELECT ${buildSummarySelectList()},
         (SELECT count(*) FROM leads WHERE ${OWNED_CONDITION}) AS "leadCount",
         (SELECT count(*) FROM deals WHERE ${OWNED_CONDITION} AND stage = ANY($openStages))
           AS "openDealCount",
         (SELECT count(*) FROM sessions
          WHERE user_id = users.id AND users.active AND expires_at > now()) AS "sessionCount",
         (SELECT ${formatTimestamp('expires_at')} FROM password_codes
          WHERE user_id = users.id AND expires_at > now()) AS "passwordCodeExpiresAt"
       FROM users JOIN teams ON teams.id = users.team_id WHERE users.id = $userId`,
      {bind: {userId, openStages: OPEN_DEAL_STAGES}},
    ));
  if (!user) throw new NotFoundError();
  return user;
}
