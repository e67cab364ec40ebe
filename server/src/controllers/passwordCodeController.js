import * as authService from '../services/authService.js';

export async function setPassword(request, response) {
  const {jwtKey} = request.app.locals.configuration;
  response.json(await authService.setPassword(request.body, {address: request.ip, jwtKey}));
}
