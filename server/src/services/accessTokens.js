import jwt from 'jsonwebtoken';
import {UnauthorizedError} from '../errors.js';

const ACCESS_TOKEN_LIFETIME = '15m';
const ALGORITHM = 'HS256';

export function signAccessToken(sessionId, jwtKey) {
  return jwt.sign({sid: sessionId}, jwtKey, {
    algorithm: ALGORITHM,
    expiresIn: ACCESS_TOKEN_LIFETIME,
  });
}

/** Returns the session id in `accessToken`, or throws a 401 if it is absent, forged or expired. */
export function verifyAccessToken(accessToken, jwtKey, {ignoreExpiration = false} = {}) {
  try {
    return jwt.verify(accessToken, jwtKey, {algorithms: [ALGORITHM], ignoreExpiration}).sid;
  } catch {
    throw new UnauthorizedError();
  }
}
