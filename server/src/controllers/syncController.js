import * as syncService from '../services/sync/syncService.js';

export async function pullChanges({context, query}, response) {
  response.type('json').send(await syncService.pullChanges(context, query));
}
