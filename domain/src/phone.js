import {isSupportedCountry, parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {removeInvisibleCharacters} from './text.js';

const E164_PATTERN = /^\+\d{8,15}$/;

export function isSupportedRegion(region) {
  return isSupportedCountry(region);
}

export function isE164Phone(phone) {
  return E164_PATTERN.test(phone);
}

/**
 * Returns `input` in E.164, or null when it is not a phone number of 8 to 15 digits.
 * The first of `regions` in which the number is valid wins; otherwise the first that parses it.
 * A number with an extension yields null, because E.164 would drop the extension.
 */
export function normalizePhone(input, regions = []) {
  const text = removeInvisibleCharacters(input).replace(/\s+/g, ' ').trim();
  const candidates = [...regions.filter(isSupportedRegion), undefined]
    .map(defaultCountry => parsePhoneNumberFromString(text, {defaultCountry, extract: false}))
    .filter(Boolean);
  const phoneNumber = candidates.find(candidate => candidate.isValid()) ?? candidates[0];
  return phoneNumber && !phoneNumber.ext && isE164Phone(phoneNumber.number)
    ? phoneNumber.number
    : null;
}

/** Returns `phone` in national format when it is valid in `region`, otherwise international. */
export function formatPhone(phone, region) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  const isNational = phoneNumber.country === region && phoneNumber.isValid();
  return isNational ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}
