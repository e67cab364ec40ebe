import * as profileService from '../services/profileService.js';

export async function updateProfile({context, body}, response) {
  response.json(await profileService.updateProfile(context, body));
}

export async function changePassword({context, body}, response) {
  await profileService.changePassword(context, body);
  response.status(204).end();
}
