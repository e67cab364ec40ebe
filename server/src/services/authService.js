import {
  createTextField,
  normalizeEmail,
  requireValue,
  signInSchema,
  validateFields,
  WRONG_CREDENTIALS_MESSAGE,
} from '@sunward/domain';
import {object} from 'yup';
import {UnauthorizedError} from '../errors.js';
import {User} from '../models/index.js';
import {verifyAccessToken} from './accessTokens.js';
import {verifyPassword} from './passwords.js';
import {createRateLimiter} from './rateLimiter.js';
import {createSession, findSessionId, renewSession, revokeSessions} from './sessionService.js';

const windowSeconds = 15 * 60;
const pairLimiter = createRateLimiter({name: 'login-pair', maxCount: 10, windowSeconds});
const addressLimiter = createRateLimiter({name: 'login-address', maxCount: 300, windowSeconds});
const emailLimiter = createRateLimiter({name: 'login-email', maxCount: 100, windowSeconds});

const refreshTokenField = createTextField(200);
const refreshSchema = object({refreshToken: requireValue(refreshTokenField, 'Send a token')});
const logoutSchema = object({refreshToken: refreshTokenField});

/**
 * Returns `{accessToken, refreshToken, user}`. An attempt is counted before the password check and
 * refunded on success, so parallel guesses all count and an office's sign-ins do not.
 */
export async function logIn(input, {address, jwtKey}) {
  const credentials = validateFields(signInSchema, input);
  const email = normalizeEmail(credentials.email);
  // Narrowest first: a client that is blocked for one account cannot use up the wider limits.
  const limits = [
    [pairLimiter, `${address} ${email}`],
    [addressLimiter, address],
    [emailLimiter, email],
  ];
  for (const [limiter, key] of limits) await limiter.consume(key);

  const user = await User.findOne({attributes: ['id', 'passwordHash'], where: {email}, raw: true});
  if (!(await verifyPassword(credentials.password, user?.passwordHash))) {
    throw new UnauthorizedError(WRONG_CREDENTIALS_MESSAGE);
  }
  for (const [limiter, key] of limits) await limiter.refund(key);
  return createSession(user.id, jwtKey);
}

export function refreshTokens(input, jwtKey) {
  return renewSession(validateFields(refreshSchema, input).refreshToken, jwtKey);
}

/** Ends the session of `input.refreshToken` or, without one, of `accessToken`, even if expired. */
export async function logOut(input, {accessToken, jwtKey}) {
  const {refreshToken} = validateFields(logoutSchema, input);
  const sessionId = refreshToken
    ? await findSessionId(refreshToken)
    : verifyAccessToken(accessToken, jwtKey, {ignoreExpiration: true});
  if (sessionId) await revokeSessions({id: sessionId});
}
