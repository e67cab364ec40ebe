import {authenticate, getBearerToken} from './authenticate.js';

/** Admits a visitor, who has no `request.context`. A token that is present must be valid. */
export function authenticateIfTokenPresent(request, response, next) {
  response.vary('Authorization');
  return getBearerToken(request) ? authenticate(request, response, next) : next();
}
