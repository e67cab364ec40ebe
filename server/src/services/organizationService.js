import {randomUUID} from 'node:crypto';
import {
  allowEmpty,
  createTextField,
  createUrlField,
  isSupportedRegion,
  validateFields,
} from '@sunward/domain';
import {object} from 'yup';
import {getPublicAttributes} from '../database/sqlFragments.js';
import {Organization} from '../models/index.js';

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', {timeZone}));
  } catch {
    return false;
  }
}

const isCurrency = currency => Intl.supportedValuesOf('currency').includes(currency);

function createCheckedField(isValidText, message) {
  return createTextField(200).test({message, test: isValidText, skipAbsent: true});
}

const organizationPatchSchema = object({
  name: createCheckedField(Boolean, 'Add a name'),
  region: createCheckedField(isSupportedRegion, 'Use a two-letter country code, such as AU'),
  timeZone: createCheckedField(isTimeZone, 'Use a time zone such as Australia/Sydney'),
  currency: createCheckedField(isCurrency, 'Use a three-letter currency code, such as AUD'),
  storeUrl: allowEmpty(createUrlField()),
  supportContact: allowEmpty(createTextField(200)),
  privacyUrl: allowEmpty(createUrlField()),
});

export function getOrganization({transaction} = {}) {
  const attributes = getPublicAttributes(Organization);
  return Organization.findOne({attributes, raw: true, transaction});
}

/** Changes the fields present in `input`, and returns the organisation. */
export async function updateOrganization(input) {
  await Organization.update(validateFields(organizationPatchSchema, input), {where: {}});
  return getOrganization();
}

/** Invalidates every sync cursor, so that each device downloads its records again. */
export async function resetSyncEpoch() {
  await Organization.update({syncEpoch: randomUUID()}, {where: {}});
}
