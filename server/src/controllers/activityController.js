import * as activityService from '../services/activityService.js';

export async function listActivities({context, query}, response) {
  response.json(await activityService.listActivities(context, query));
}

export async function createActivity({context, body}, response) {
  response.status(201).json(await activityService.createActivity(context, body));
}
