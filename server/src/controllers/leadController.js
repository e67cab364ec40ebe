import * as leadService from '../services/leadService.js';
import {getVisibleRecord} from '../services/sync/recordReads.js';

export async function listLeads({context, query}, response) {
  response.json(await leadService.listLeads(context, query));
}

export async function getLead({context, params}, response) {
  response.json(await getVisibleRecord(context.user, 'leads', params.id));
}

export async function createLead({context, body}, response) {
  response.status(201).json(await leadService.createLead(context, body));
}

export async function updateLead({context, params, body}, response) {
  response.json(await leadService.updateLead(context, params.id, body));
}

export async function deleteLead({context, params}, response) {
  response.json(await leadService.deleteLead(context, params.id));
}

export async function restoreLead({context, params}, response) {
  response.json(await leadService.restoreLead(context, params.id));
}
