import {
  createTextField,
  FieldValidationError,
  normalizeEmail,
  requireValue,
  setPasswordSchema,
  signInSchema,
  validateFields,
  WRONG_CREDENTIALS_MESSAGE,
} from '@sunward/domain';
import {object} from 'yup';
import {UnauthorizedError} from '../errors.js';
import {User} from '../models/index.js';
import {verifyAccessToken} from './accessTokens.js';
import {isValidPasswordCode, redeemPasswordCode} from './administration/passwordCodes.js';
import {createAttemptLimiter} from './attemptLimiter.js';
import {hashPassword, verifyPassword} from './passwords.js';
import {createSession, findSessionId, renewSession, revokeSessions} from './sessionService.js';

const INVALID_CODE_MESSAGE =
  'This code is wrong, used or expired. Check your email address, or ask for a new code.';

// Separate counters, so that a user who is locked out by wrong passwords can still redeem a code.
const loginLimiter = createAttemptLimiter('login');
const passwordCodeLimiter = createAttemptLimiter('password-code');

const refreshTokenField = createTextField(200);
const refreshSchema = object({refreshToken: requireValue(refreshTokenField, 'Send a token')});
const logoutSchema = object({refreshToken: refreshTokenField});

/** Returns `{accessToken, refreshToken, user}`. */
export async function logIn(input, {address, jwtKey}) {
  const credentials = validateFields(signInSchema, input);
  const email = normalizeEmail(credentials.email);
  await loginLimiter.consume({address, email});

  const user = await User.findOne({attributes: ['id', 'passwordHash'], where: {email}, raw: true});
  if (!(await verifyPassword(credentials.password, user?.passwordHash))) {
    throw new UnauthorizedError(WRONG_CREDENTIALS_MESSAGE);
  }
  await loginLimiter.refund({address, email});
  return createSession(user.id, jwtKey);
}

/** Redeems a password code, ends the user's other sessions, and returns what `logIn` does. */
export async function setPassword(input, {address, jwtKey}) {
  const {code, password, ...fields} = validateFields(setPasswordSchema, input);
  const email = normalizeEmail(fields.email);
  await passwordCodeLimiter.consume({address, email});

  // The first check spares a wrong code the cost of hashing the password.
  const userId =
    (await isValidPasswordCode({email, code})) &&
    (await redeemPasswordCode({email, code, passwordHash: await hashPassword(password)}));
  if (!userId) throw new FieldValidationError({code: INVALID_CODE_MESSAGE});
  await passwordCodeLimiter.refund({address, email});
  await revokeSessions({userId});
  return createSession(userId, jwtKey);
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
