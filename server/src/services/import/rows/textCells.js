import {LEAD_STATUS_LABELS, normalizePhone, splitFullName} from '@sunward/domain';
import {isValidPhoneNumber} from 'libphonenumber-js/max';
import {CellError} from './CellError.js';

const SCIENTIFIC_NOTATION_PATTERN = /^\+?\d([.,]\d+)?e\+?\d+$/i;
const BARE_NUMBER_PATTERN = /^[1-9]\d*$/;
const NAME_SUFFIX_PATTERN = /^(jn?r|sn?r|i{2,3}|phd|md|inc|llc|ltd|pty ltd)\.?$/i;
const POSTCODE_LENGTHS_BY_REGION = {AU: 4, NZ: 4, NO: 4, ZA: 4, US: 5, DE: 5, FR: 5, IT: 5, ES: 5};

// Our own labels, then the default statuses of HubSpot and Zoho.
const STATUS_PATTERNS = {
  new: /^(new|open|notcontacted)$/,
  contacted: /^(contacted|connected|inprogress|attemptedtocontact|contactinfuture|badtiming)$/,
  qualified: /^(qualified|prequalified|opendeal)$/,
  unqualified: /^(unqualified|notqualified|disqualified|junk(lead)?|lost(lead)?)$/,
  converted: /^converted$/,
};

/** Returns `cell` in E.164. */
export function readPhoneCell(cell, {region}) {
  // A program that held the phone as a number adds a decimal zero or thousands separators.
  const text = String(cell)
    .replace(/^(\d{8,})[.,]00?$/, '$1')
    .replace(/^\d{1,3}(,\d{3})+$/, number => number.replaceAll(',', ''));
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new CellError(
      'The spreadsheet shortened this number to scientific notation and its last digits are lost. Format the column as Text and enter it again',
    );
  }
  const phone = normalizePhone(text, [region]);
  if (!phone) throw new CellError('Enter a phone number with 8 to 15 digits and no extension');
  if (BARE_NUMBER_PATTERN.test(text) && !isValidPhoneNumber(phone)) {
    throw new CellError('This is not a local number. Start it with + and the country code');
  }
  return phone;
}

export function readStatusCell(cell) {
  const text = String(cell)
    .toLowerCase()
    .replace(/[\s_.-]/g, '');
  const status = Object.keys(STATUS_PATTERNS).find(key => STATUS_PATTERNS[key].test(text));
  if (status) return status;
  throw new CellError(
    `Use one of ${Object.values(LEAD_STATUS_LABELS).join(', ')}, or skip this column`,
  );
}

/** A workbook stores the postcode 0800 as the number 800, and only displays its zero. */
export function readPostcodeCell(cell, {region}) {
  const length = typeof cell === 'number' ? POSTCODE_LENGTHS_BY_REGION[region] : 0;
  return String(cell).padStart(length, '0');
}

/** Returns the `{firstName, lastName}` of "Ann Park" or "Park, Ann". */
export function readFullNameCell(cell) {
  const parts = String(cell)
    .split(',')
    .map(part => part.trim());
  const isInverted = parts.length === 2 && !NAME_SUFFIX_PATTERN.test(parts[1]);
  return isInverted ? {firstName: parts[1], lastName: parts[0]} : splitFullName(String(cell));
}
