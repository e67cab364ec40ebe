import * as dealService from '../services/dealService.js';
import * as stageChangeService from '../services/stageChangeService.js';
import {getVisibleRecord} from '../services/sync/recordReads.js';

export async function listDeals({context, query}, response) {
  response.json(await dealService.listDeals(context, query));
}

export async function getDeal({context, params}, response) {
  response.json(await getVisibleRecord(context.user, 'deals', params.id));
}

export async function createDeal({context, body}, response) {
  response.status(201).json(await dealService.createDeal(context, body));
}

export async function convertLead({context, params, body}, response) {
  response.status(201).json(await dealService.convertLead(context, params.id, body));
}

export async function updateDeal({context, params, body}, response) {
  response.json(await dealService.updateDeal(context, params.id, body));
}

export async function listStageChanges({context, query}, response) {
  response.json(await stageChangeService.listStageChanges(context, query));
}
