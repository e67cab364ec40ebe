import {Command} from 'commander';
import {updateOrganization} from '../services/organizationService.js';
import {createAdminAction} from './actions.js';

async function configureOrganization(options) {
  const {name, region, timeZone, currency} = await updateOrganization(options);
  console.log(`Configured ${name} (${region}, ${timeZone}, ${currency})`);
}

export const configureOrganizationCommand = new Command('configure-organization')
  .description('set the organisation; an omitted option keeps its value')
  .option('--name <name>', 'name shown in the app')
  .option('--region <code>', 'country of local phone numbers, such as AU')
  .option('--time-zone <name>', 'IANA time zone, such as Australia/Sydney')
  .option('--currency <code>', 'currency of new deals, such as AUD')
  .option('--store-url <url>', 'address of the online store')
  .option('--support-contact <text>', 'email or phone for support')
  .option('--privacy-url <url>', 'address of the privacy policy')
  .action(createAdminAction(configureOrganization));
