import {isValidPhoneNumber} from 'libphonenumber-js/max';
import {object} from 'yup';
import {MAX_PRODUCT_NAME_LENGTH} from './catalog.js';
import {ENQUIRY_KINDS} from './enums.js';
import {
  allowEmpty,
  createEmailField,
  createEnumField,
  createIdField,
  createIntegerField,
  createPhoneField,
  createTextField,
  requireValue,
} from './schemaFields.js';
import {createCrossFieldTest} from './validation.js';

const MAX_ENQUIRY_MESSAGE_LENGTH = 4000;
const MAX_QUOTE_QUANTITY = 100000;

export const ENQUIRY_KIND_LABELS = {enquiry: 'Enquiry', quote: 'Quote request'};

/** The value of each field that an enquiry omits. */
export const ENQUIRY_DEFAULTS = {
  phone: null,
  email: null,
  message: '',
  productId: null,
  productName: null,
  quantity: null,
  postcode: null,
};

function getEnquiryRuleErrors({kind, phone, email, quantity, postcode}) {
  const fieldErrors = {};
  if (!phone && !email) fieldErrors.phone = 'Add a phone or email';
  if (kind === 'quote' && !quantity) fieldErrors.quantity = 'Add a quantity of 1 or more';
  if (kind === 'quote' && !postcode) fieldErrors.postcode = 'Add the site postcode';
  return fieldErrors;
}

/**
 * An enquiry or a quote request, as a visitor submits it. `productName` is the name that the
 * visitor saw; it identifies a product that is removed before the request arrives.
 */
export const enquirySchema = object({
  kind: requireValue(createEnumField(ENQUIRY_KINDS), 'Choose an enquiry or a quote'),
  name: requireValue(createTextField(100), 'Add your name'),
  phone: allowEmpty(createPhoneField()),
  email: allowEmpty(createEmailField()),
  message: createTextField(MAX_ENQUIRY_MESSAGE_LENGTH),
  productId: allowEmpty(createIdField()),
  productName: allowEmpty(createTextField(MAX_PRODUCT_NAME_LENGTH)),
  quantity: allowEmpty(createIntegerField({min: 1, max: MAX_QUOTE_QUANTITY})),
  postcode: allowEmpty(createTextField(20)),
}).test('rules', createCrossFieldTest(getEnquiryRuleErrors));

/**
 * Returns the phone that a device sends. Without `organizationRegion`, the device read `typedPhone`
 * in its own region only; if `phone` is not valid there, the server has to read the typed text.
 */
export function chooseEnquiryPhone({phone, typedPhone, organizationRegion}) {
  return !phone || organizationRegion || isValidPhoneNumber(phone) ? phone : typedPhone;
}
