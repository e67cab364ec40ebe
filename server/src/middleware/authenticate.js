import {FieldValidationError, isManager} from '@sunward/domain';
import {ForbiddenError} from '../errors.js';
import {verifyAccessToken} from '../services/accessTokens.js';
import {hashText} from '../services/hashing.js';
import {loadSessionContext} from '../services/sessionService.js';

const IDEMPOTENCY_KEY_PATTERN = /^[\x21-\x7E]{1,200}$/;

export function getBearerToken(request) {
  return request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Returns `{key, requestHash}` for a request with an Idempotency-Key, otherwise undefined. */
export function getIdempotency(request) {
  const key = request.get('Idempotency-Key');
  if (key === undefined) return undefined;
  if (!IDEMPOTENCY_KEY_PATTERN.test(key)) {
    throw new FieldValidationError({'Idempotency-Key': 'Use 1 to 200 visible ASCII characters'});
  }
  const requestHash = hashText(JSON.stringify([request.method, request.originalUrl, request.body]));
  return {key, requestHash};
}

/** Sets `request.context`, the first argument of a service: `{user, organization, ...}`. */
export async function authenticate(request, response, next) {
  const {jwtKey} = request.app.locals.configuration;
  const context = await loadSessionContext(verifyAccessToken(getBearerToken(request), jwtKey));
  request.context = {...context, idempotency: getIdempotency(request)};
  response.set('Cache-Control', 'no-store');
  next();
}

export function requireManager(request, _response, next) {
  if (!isManager(request.context.user)) throw new ForbiddenError('Only a manager can do this');
  next();
}

export function requireAdmin(request, _response, next) {
  if (!request.context.user.isAdmin) throw new ForbiddenError('Only an administrator can do this');
  next();
}
