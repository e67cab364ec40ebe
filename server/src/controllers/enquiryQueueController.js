import * as enquiryQueueService from '../services/enquiryQueueService.js';

export async function listEnquiries({context, query}, response) {
  response.json(await enquiryQueueService.listEnquiries(context, query));
}

export async function getQueueSummary(_request, response) {
  response.json(await enquiryQueueService.getQueueSummary());
}

export async function getEnquiry({context, params}, response) {
  response.json(await enquiryQueueService.getEnquiry(context, params.id));
}

export async function updateEnquiryStatus({context, params, body}, response) {
  response.json(await enquiryQueueService.updateEnquiryStatus(context, params.id, body));
}

export async function convertEnquiry({context, params, body = {}}, response) {
  response.status(201).json(await enquiryQueueService.convertEnquiry(context, params.id, body));
}
