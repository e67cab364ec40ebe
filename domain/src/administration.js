import {getCountries} from 'libphonenumber-js/max';
import {array, object} from 'yup';
import {productSchema, specNameField, specValueField} from './catalog.js';
import {createNewPasswordField} from './credentials.js';
import {ROLES} from './enums.js';
import {isSupportedRegion} from './phone.js';
import {
  allowEmpty,
  createBooleanField,
  createEmailField,
  createEnumField,
  createIdField,
  createMoneyField,
  createTextField,
  createUrlField,
  requireValue,
} from './schemaFields.js';
import {createCrossFieldTest} from './validation.js';

export const PASSWORD_CODE_LIFETIME_HOURS = 48;
export const DELETED_LEAD_RETENTION_DAY_COUNT = 30;
export const MISSING_SUCCESSOR_MESSAGE = 'Choose who takes over their leads and open deals';

export const userSchema = object({
  name: requireValue(createTextField(100), 'Add a name'),
  email: requireValue(createEmailField(), 'Add an email'),
  role: requireValue(createEnumField(ROLES), 'Choose a role'),
  teamName: requireValue(createTextField(100), 'Add a team'),
  isAdmin: createBooleanField(),
});

/** `successorId` is the teammate who receives a user's leads and open deals. */
export const handoverSchema = object({successorId: allowEmpty(createIdField())});

export const userPatchSchema = userSchema.concat(handoverSchema).partial();

export const setPasswordSchema = object({
  email: requireValue(createEmailField(), 'Enter your email'),
  code: requireValue(createTextField(40), 'Enter the code from your administrator'),
  password: createNewPasswordField(),
});

/** Returns a typed password code without its separators, in upper case. */
export function normalizePasswordCode(code) {
  return code.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export function isSameTeamName(left, right) {
  return left.trim().toLowerCase() === right.trim().toLowerCase();
}

/** Returns whether a handover from `user` would move anything. */
export function ownsActiveRecords({leadCount, openDealCount}) {
  return leadCount + openDealCount > 0;
}

/** Records never leave their team, so only an active teammate can take them over. */
export function canSucceedUser(candidate, user) {
  return candidate.active && candidate.teamId === user.teamId && candidate.id !== user.id;
}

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

/** A product with its optional price, which only signed-in users see. */
export const pricedProductSchema = productSchema.shape({price: allowEmpty(createMoneyField())});

function getRepeatedSpecErrors({specRows}) {
  const names = specRows.map(row => row.name);
  const index = names.findIndex((name, nameIndex) => name && names.indexOf(name) < nameIndex);
  return index === -1 ? {} : {[`specRows[${index}].name`]: 'Another spec has this name'};
}

/** The product form holds `specs` as `specRows`, where a name can be blank or repeated. */
export const productFormSchema = pricedProductSchema
  .omit(['specs'])
  .shape({specRows: array(object({name: specNameField, value: specValueField}))})
  .test('specNames', createCrossFieldTest(getRepeatedSpecErrors));

export const videoLinkSchema = object({url: requireValue(createUrlField(), 'Add a link')});
