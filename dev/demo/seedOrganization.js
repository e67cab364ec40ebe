import {updateOrganization} from '../../server/src/services/organizationService.js';

export async function seedOrganization() {
  await updateOrganization({
    name: 'Sunward Solar',
    region: 'AU',
    timeZone: 'Australia/Sydney',
    currency: 'AUD',
    supportContact: 'support@example.com',
    privacyUrl: 'https://example.com/privacy',
  });
}
