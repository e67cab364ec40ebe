import * as resourceService from '../services/resourceService.js';

export async function listResources({context, query}, response) {
  response.json(await resourceService.listResources(context?.user, query));
}
