import {isManager} from '@sunward/domain';
import {ForbiddenError} from '../errors.js';
import {verifyAccessToken} from '../services/accessTokens.js';
import {loadSessionContext} from '../services/sessionService.js';
import {getIdempotency} from './getIdempotency.js';

export function getBearerToken(request) {
  return request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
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
