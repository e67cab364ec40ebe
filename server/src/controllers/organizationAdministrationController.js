import * as organizationService from '../services/organizationService.js';

export async function updateOrganization({body}, response) {
  response.json(await organizationService.updateOrganization(body));
}

export function listOrganizationOptions(_request, response) {
  response.json(organizationService.listOrganizationOptions());
}
