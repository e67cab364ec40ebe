import {randomBytes} from 'node:crypto';
import {addDays} from 'date-fns';
import {Op} from 'sequelize';
import {queryRow, queryRows, runTransaction} from '../database/queries.js';
import {buildSelectList} from '../database/sqlFragments.js';
import {InactiveAccountError, UnauthorizedError} from '../errors.js';
import {RefreshToken, Session, User} from '../models/index.js';
import {PROFILE_ATTRIBUTES} from '../models/User.js';
import {disconnectSessions} from '../realtime/publisher.js';
import {signAccessToken} from './accessTokens.js';
import {hashText} from './hashing.js';

const SESSION_IDLE_DAY_COUNT = 90;
const REFRESH_TOKEN_BYTE_COUNT = 32;

function getSessionExpiry() {
  return addDays(new Date(), SESSION_IDLE_DAY_COUNT);
}

async function issueTokens({sessionId, predecessorHash = null, jwtKey, transaction}) {
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTE_COUNT).toString('base64url');
  await RefreshToken.create(
    {tokenHash: hashText(refreshToken), sessionId, predecessorHash},
    {transaction},
  );
  return {accessToken: signAccessToken(sessionId, jwtKey), refreshToken};
}

/**
 * Returns `{user, organization, syncState, sessionId}` for a live session of an active user.
 * It runs on every request, so one query also reads what most handlers need next.
 */
export async function loadSessionContext(sessionId, {transaction} = {}) {
  const row = await queryRow(
    `SELECT ${buildSelectList(User, PROFILE_ATTRIBUTES)}, organization.region,
       organization.currency, organization.time_zone AS "timeZone",
       organization.sync_epoch AS epoch,
       (SELECT change_version FROM teams WHERE teams.id = users.team_id) AS "changeVersion"
     FROM sessions JOIN users ON users.id = sessions.user_id CROSS JOIN organization
     WHERE sessions.id = $sessionId AND sessions.expires_at > now()`,
    {bind: {sessionId}, transaction, isPrepared: true},
  );
  if (!row) throw new UnauthorizedError();
  const {region, currency, timeZone, epoch, changeVersion, ...user} = row;
  if (!user.active) throw new InactiveAccountError();
  const organization = {region, currency, timeZone};
  return {user, organization, syncState: {epoch, changeVersion}, sessionId};
}

/** Starts a session for `userId`. Returns `{accessToken, refreshToken, user}`. */
export function createSession(userId, jwtKey) {
  return runTransaction(async transaction => {
    const session = await Session.create({userId, expiresAt: getSessionExpiry()}, {transaction});
    const {user} = await loadSessionContext(session.id, {transaction});
    return {...(await issueTokens({sessionId: session.id, jwtKey, transaction})), user};
  });
}

export async function findSessionId(refreshToken, {transaction} = {}) {
  const token = await RefreshToken.findByPk(hashText(refreshToken), {raw: true, transaction});
  return token?.sessionId;
}

/**
 * Issues a successor of `refreshToken`. The token itself stays valid until one of its successors
 * is used, so a client that lost the reply can send it again.
 */
export function renewSession(refreshToken, jwtKey) {
  const tokenHash = hashText(refreshToken);
  return runTransaction(async transaction => {
    const sessionId = await findSessionId(refreshToken, {transaction});
    if (!sessionId) throw new UnauthorizedError();
    await Session.update(
      {expiresAt: getSessionExpiry()},
      {where: {id: sessionId, expiresAt: {[Op.gt]: new Date()}}, transaction},
    );
    // The update waited for any other renewal of this session, which may have retired the token.
    if (!(await findSessionId(refreshToken, {transaction}))) throw new UnauthorizedError();
    const {user} = await loadSessionContext(sessionId, {transaction});

    await queryRows(
      `DELETE FROM refresh_tokens WHERE session_id = $sessionId
         AND token_hash <> $tokenHash AND predecessor_hash IS DISTINCT FROM $tokenHash`,
      {bind: {sessionId, tokenHash}, transaction},
    );
    const tokens = await issueTokens({sessionId, predecessorHash: tokenHash, jwtKey, transaction});
    return {...tokens, user};
  });
}

/** Ends the sessions that match `where` (`{id}` or `{userId}`), with their tokens and sockets. */
export async function revokeSessions(where) {
  const sessions = await Session.findAll({attributes: ['id'], where, raw: true});
  const sessionIds = sessions.map(session => session.id);
  await Session.destroy({where: {id: sessionIds}});
  disconnectSessions(sessionIds);
}
