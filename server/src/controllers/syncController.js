import * as syncService from '../services/sync/syncService.js';

export async function pullChanges({context, query}, response) {
  response.json(await syncService.pullChanges(context, query));
}
