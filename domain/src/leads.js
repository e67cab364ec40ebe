import {object} from 'yup';
import {LEAD_SOURCES, LEAD_STATUSES} from './enums.js';
import {
  allowEmpty,
  createDateTimeField,
  createEmailField,
  createEnumField,
  createIdField,
  createNumberField,
  createPhoneField,
  createTextField,
} from './schemaFields.js';
import {normalizeEmail} from './text.js';
import {createCrossFieldTest} from './validation.js';

export const MAX_NOTES_LENGTH = 5000;
export const DELETED_LEAD_RETENTION_DAY_COUNT = 30;

/** The value of each field that a new lead omits. */
export const LEAD_DEFAULTS = {
  firstName: '',
  lastName: '',
  company: null,
  phone: null,
  email: null,
  address: null,
  postcode: null,
  source: 'manual',
  status: 'new',
  systemSizeKw: null,
  nextFollowUpAt: null,
  notes: '',
  cardImagePath: null,
};

/** Returns the errors of the rules that span fields. An update checks the merged lead. */
export function getLeadRuleErrors({firstName, lastName, phone, email}) {
  const fieldErrors = {};
  if (!firstName && !lastName) fieldErrors.firstName = 'Add a first or last name';
  if (!phone && !email) fieldErrors.phone = 'Add a phone or email';
  return fieldErrors;
}

/** The editable fields of a lead, each optional. */
export const leadPatchSchema = object({
  firstName: createTextField(100),
  lastName: createTextField(100),
  company: allowEmpty(createTextField(200)),
  phone: allowEmpty(createPhoneField()),
  email: allowEmpty(createEmailField()),
  address: allowEmpty(createTextField(300)),
  postcode: allowEmpty(createTextField(20)),
  status: createEnumField(LEAD_STATUSES),
  systemSizeKw: allowEmpty(createNumberField({min: 0, max: 100000})),
  nextFollowUpAt: allowEmpty(createDateTimeField()),
  notes: createTextField(MAX_NOTES_LENGTH),
  ownerId: createIdField(),
});

/** A whole lead, as a form or a create request holds it. */
export const leadSchema = leadPatchSchema
  .shape({source: createEnumField(LEAD_SOURCES)})
  .test('rules', createCrossFieldTest(getLeadRuleErrors));

export function getLeadName({firstName, lastName}) {
  return `${firstName} ${lastName}`.trim();
}

/** Returns `fullName` split before its last word. A single word is a first name. */
export function splitFullName(fullName) {
  const words = fullName.trim().split(/\s+/);
  const lastName = words.length > 1 ? words.pop() : '';
  return {firstName: words.join(' '), lastName};
}

/** Returns `{lead, matchedField}` for each other lead with the E.164 `phone` or the `email`. */
export function findDuplicateLeads(leads, {id, phone, email}) {
  const normalizedEmail = email ? normalizeEmail(email) : '';
  const hasSamePhone = lead => Boolean(phone) && lead.phone === phone;
  const hasSameEmail = lead =>
    normalizedEmail !== '' && lead.email?.toLowerCase() === normalizedEmail;
  return leads
    .filter(lead => (hasSamePhone(lead) || hasSameEmail(lead)) && lead.id !== id && !lead.deleted)
    .map(lead => ({lead, matchedField: hasSamePhone(lead) ? 'phone' : 'email'}));
}
