import * as organizationService from '../services/organizationService.js';

export async function getOrganization(_request, response) {
  response.json(await organizationService.getOrganization());
}
