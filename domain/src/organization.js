import {getCountries} from 'libphonenumber-js/max';
import {object} from 'yup';
import {isSupportedRegion} from './phone.js';
import {allowEmpty, createTextField, createUrlField} from './schemaFields.js';

export function listSupportedRegions() {
  return getCountries();
}

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', {timeZone}));
  } catch {
    return false;
  }
}

function createCheckedField(isValidText, message) {
  return createTextField(200).test({message, test: isValidText, skipAbsent: true});
}

export const INVALID_CURRENCY_MESSAGE = 'Use a three-letter currency code, such as AUD';

export const organizationPatchSchema = object({
  name: createCheckedField(Boolean, 'Add a name'),
  region: createCheckedField(isSupportedRegion, 'Use a two-letter country code, such as AU'),
  timeZone: createCheckedField(isTimeZone, 'Use a time zone such as Australia/Sydney'),
  currency: createCheckedField(code => /^[A-Z]{3}$/.test(code), INVALID_CURRENCY_MESSAGE),
  storeUrl: allowEmpty(createUrlField()),
  supportContact: allowEmpty(createTextField(200)),
  privacyUrl: allowEmpty(createUrlField()),
});
