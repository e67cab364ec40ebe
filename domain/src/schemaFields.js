import {isValid, parseISO} from 'date-fns';
import {array, mixed, object} from 'yup';
import {parseDecimal} from './decimal.js';
import {MAX_MONEY_AMOUNT, parseMoney} from './money.js';
import {isE164Phone, normalizePhone} from './phone.js';
import {removeInvisibleCharacters} from './text.js';
import {isJsonObject, pickSchemaFields} from './validation.js';

const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE_PATTERN = /^(19|2\d)\d{2}-\d{2}-\d{2}$/;
const DATE_TIME_PATTERN =
  /^(19|2\d)\d{2}-\d{2}-\d{2}T\d{2}:\d{2}(:\d{2}(\.\d+)?)?(Z|[+-]\d{2}:\d{2})$/;
const HTTP_URL_PATTERN = /^https?:\/\/[^\s/?#\\@]+([/?#]\S*)?$/i;
// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;
const MAX_PHONE_INPUT_LENGTH = 60;

const isString = value => typeof value === 'string';

/**
 * Returns a field that accepts the values for which `isValidValue` holds. It is built on `mixed`
 * because yup's own types coerce, which would turn a wrong type into a wrong value.
 * `parseText(text, context)` converts typed text; a null result leaves the text to be rejected.
 */
function createField({isValidValue, message, parseText}) {
  return mixed(isValidValue)
    .transform((value, _originalValue, _schema, options) =>
      isString(value) && parseText ? (parseText(value, options.context ?? {}) ?? value) : value,
    )
    .typeError(message)
    .nonNullable(message);
}

/** Returns `field` accepting null, and reading blank text as null. */
export function allowEmpty(field) {
  return field
    .transform(value => (isString(value) && value.trim() === '' ? null : value))
    .nullable();
}

/** Returns `field` rejecting an absent, null or blank value with `message`. */
export function requireValue(field, message) {
  return allowEmpty(field).required(message);
}

export function createTextField(maxLength) {
  return createField({
    isValidValue: isString,
    message: 'Enter text',
    parseText: text => text.trim(),
  })
    .test(
      'length',
      `Use at most ${maxLength} characters`,
      text => !text || text.length <= maxLength,
    )
    .test(
      'characters',
      'Remove the characters that cannot be saved',
      text => !text || !UNSTORABLE_CHARACTER_PATTERN.test(text),
    );
}

export function createEmailField() {
  return createTextField(254)
    .transform(value => (isString(value) ? removeInvisibleCharacters(value).trim() : value))
    .test(
      'email',
      'Enter an email like name@example.com',
      email => !email || EMAIL_PATTERN.test(email),
    );
}

export function createUrlField() {
  return createTextField(2000).test(
    'url',
    'Enter a link that starts with https:// or http://',
    url => !url || HTTP_URL_PATTERN.test(url),
  );
}

export function createPhoneField() {
  return createField({
    isValidValue: value => isString(value) && isE164Phone(value),
    message: 'Enter a phone number with 8 to 15 digits',
    parseText: (text, {regions}) =>
      text.length <= MAX_PHONE_INPUT_LENGTH ? normalizePhone(text, regions) : null,
  });
}

export function createEnumField(values) {
  return createField({
    isValidValue: value => values.includes(value),
    message: `Choose one of: ${values.join(', ')}`,
  });
}

export function createBooleanField() {
  return createField({
    isValidValue: value => typeof value === 'boolean',
    message: 'Choose true or false',
  });
}

export function isUuid(value) {
  return isString(value) && UUID_PATTERN.test(value);
}

export function createIdField() {
  return createField({
    isValidValue: isUuid,
    message: 'Use a UUID',
    parseText: text => text.toLowerCase(),
  });
}

export function createNumberField({min, max}) {
  return createField({
    isValidValue: value => typeof value === 'number' && value >= min && value <= max,
    message: `Enter a number from ${min} to ${max}`,
    parseText: (text, {decimalSeparator}) => parseDecimal(text, decimalSeparator),
  });
}

export function createIntegerField({min, max}) {
  return createField({
    isValidValue: value => Number.isInteger(value) && value >= min && value <= max,
    message: `Enter a whole number from ${min} to ${max}`,
    parseText: (text, {decimalSeparator}) => parseDecimal(text, decimalSeparator),
  });
}

/** A number is in minor units. Text is in major units, and needs `currency` in the context. */
export function createMoneyField() {
  return createField({
    isValidValue: value => Number.isInteger(value) && value >= 0,
    message: 'Enter an amount of 0 or more',
    parseText: (text, context) => (context.currency ? parseMoney(text, context) : null),
  }).test('size', 'Enter a smaller amount', amount => !amount || amount <= MAX_MONEY_AMOUNT);
}

/** A calendar date with no time zone, as YYYY-MM-DD. */
export function createDateField() {
  return createField({
    isValidValue: value => isString(value) && DATE_PATTERN.test(value) && isValid(parseISO(value)),
    message: 'Enter a date like 2027-03-15',
  });
}

function isDateTime(value) {
  return isString(value) && DATE_TIME_PATTERN.test(value) && isValid(parseISO(value));
}

/** An instant, normalised to ISO 8601 in UTC so that string order is time order. */
export function createDateTimeField() {
  return createField({
    isValidValue: isDateTime,
    message: 'Enter a time like 2027-03-15T09:30:00Z',
    parseText: text => (isDateTime(text) ? parseISO(text).toISOString() : null),
  });
}

/** A list of at most `maxCount` items, each checked by `itemField`. */
export function createListField(itemField, maxCount, tooManyMessage = `Add at most ${maxCount}`) {
  // The items of an oversized list go unchecked, because yup overflows the stack on enough errors.
  return array()
    .when('.', ([items], listField) =>
      items?.length > maxCount ? listField : listField.of(itemField),
    )
    .typeError('Send a list')
    .nonNullable('Send a list')
    .max(maxCount, tooManyMessage);
}

/** A nested object with `fields`. Any other type is refused with `message`. */
export function createObjectField(fields, message) {
  // yup takes an undeclared key such as "constructor" for a field, and throws a TypeError.
  return object(fields)
    .transform((value, _originalValue, schema) =>
      isJsonObject(value) ? pickSchemaFields(schema, value) : value,
    )
    .typeError(message);
}
