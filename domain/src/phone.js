import {isSupportedCountry, parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {removeInvisibleCharacters} from './text.js';

const E164_PATTERN = /^\+\d{8,15}$/;

export function isSupportedRegion(region) {
  return isSupportedCountry(region);
}

export function isE164Phone(phone) {
  return E164_PATTERN.test(phone);
}

function parseInRegions(text, regions) {
  let firstCandidate;
  for (const defaultCountry of [...regions.filter(isSupportedRegion), undefined]) {
    const candidate = parsePhoneNumberFromString(text, {defaultCountry, extract: false});
    if (candidate?.isValid()) return candidate;
    firstCandidate ??= candidate;
  }
  return firstCandidate;
}

/**
 * Returns `input` in E.164, or null when it is not a phone number of 8 to 15 digits.
 * The first of `regions` in which the number is valid wins; otherwise the first that parses it.
 * A number with an extension yields null, because E.164 would drop the extension.
 */
export function normalizePhone(input, regions = []) {
  const text = removeInvisibleCharacters(input).replace(/\s+/g, ' ').trim();
  const phoneNumber = parseInRegions(text, regions);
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
