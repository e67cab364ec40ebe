import * as organizationService from '../services/organizationService.js';

export async function getOrganization(_request, response) {
  response.json(await organizationService.getOrganization());
}

export async function updateOrganization({body}, response) {
  response.json(await organizationService.updateOrganization(body));
}

export function listOrganizationOptions(_request, response) {
  response.json(organizationService.listOrganizationOptions());
}
