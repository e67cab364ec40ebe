import {randomUUID} from 'node:crypto';
import {
  INVALID_CURRENCY_MESSAGE,
  listSupportedRegions,
  organizationPatchSchema,
  validateFields,
} from '@sunward/domain';
import {getPublicAttributes} from '../database/sqlFragments.js';
import {Organization} from '../models/index.js';

// The app's JavaScript engine has no list of currencies, so only the server checks membership.
const CURRENCIES = Intl.supportedValuesOf('currency');
const updateOrganizationSchema = organizationPatchSchema.shape({
  currency: organizationPatchSchema.fields.currency.test({
    message: INVALID_CURRENCY_MESSAGE,
    test: currency => CURRENCIES.includes(currency),
    skipAbsent: true,
  }),
});

function buildNamedOptions(codes, type) {
  const displayNames = new Intl.DisplayNames('en', {type});
  return codes
    .map(code => ({value: code, label: `${displayNames.of(code)} (${code})`}))
    .sort((left, right) => left.label.localeCompare(right.label));
}

/** Returns the `{value, label}` choices for the organisation's region, currency and time zone. */
export function listOrganizationOptions() {
  return {
    regions: buildNamedOptions(listSupportedRegions(), 'region'),
    currencies: buildNamedOptions(CURRENCIES, 'currency'),
    timeZones: Intl.supportedValuesOf('timeZone').map(timeZone => ({
      value: timeZone,
      label: timeZone.replaceAll('_', ' '),
    })),
  };
}

export function getOrganization({transaction} = {}) {
  const attributes = getPublicAttributes(Organization);
  return Organization.findOne({attributes, raw: true, transaction});
}

/** Changes the fields present in `input`, and returns the organisation. */
export async function updateOrganization(input) {
  await Organization.update(validateFields(updateOrganizationSchema, input), {where: {}});
  return getOrganization();
}

/** Invalidates every sync cursor, so that each device downloads its records again. */
export async function resetSyncEpoch() {
  await Organization.update({syncEpoch: randomUUID()}, {where: {}});
}
