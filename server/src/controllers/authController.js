import {getBearerToken} from '../middleware/authenticate.js';
import * as authService from '../services/authService.js';

export async function logIn(request, response) {
  const {jwtKey} = request.app.locals.configuration;
  response.json(await authService.logIn(request.body, {address: request.ip, jwtKey}));
}

export async function refreshTokens(request, response) {
  const {jwtKey} = request.app.locals.configuration;
  response.json(await authService.refreshTokens(request.body, jwtKey));
}

export async function logOut(request, response) {
  const {jwtKey} = request.app.locals.configuration;
  await authService.logOut(request.body ?? {}, {accessToken: getBearerToken(request), jwtKey});
  response.status(204).end();
}

export async function setPassword(request, response) {
  const {jwtKey} = request.app.locals.configuration;
  response.json(await authService.setPassword(request.body, {address: request.ip, jwtKey}));
}
