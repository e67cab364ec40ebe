import {TZDate} from '@date-fns/tz';
import {CellError} from './CellError.js';

const DEFAULT_TIME = '09:00:00';
const MONTH_COUNT = 12;
const MAX_DATE_LENGTH = 60;
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 70;
const TIME_PATTERN =
  /(?:t|,? (?:at )?)(?<hour>\d{1,2})(?=[:.]\d\d(?![./\d])|:| ?[ap]\.?m)(?:[:.](?<minute>\d\d))?(?::(?<second>\d\d(?:\.\d+)?))? ?(?:(?<period>[ap])\.?m\.?)? ?(?<zone>z|utc|gmt)?(?<offset>[+-]\d\d:?\d\d)?$/;
const WEEKDAY_PATTERN = /^(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b/;
const NUMERIC_DATE_PATTERN = /^(\d{1,2})[./ -]+(\d{1,2})[./ -]+(\d{4}|\d\d)\b/;
const SERIAL_NUMBER_PATTERN = /^\d{5}([.,]\d+)?$/;
const UNREADABLE_MESSAGE = 'Write a date like 2027-03-15';

const padNumber = number => String(number).padStart(2, '0');

function normalizeText(cell) {
  return String(cell)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/^[., ]+/, '');
}

/** Returns the order that `cell` proves, 'ambiguous' if either fits, or null if none applies. */
export function getDateOrderEvidence(cell) {
  const [, first, second] = normalizeText(cell).match(NUMERIC_DATE_PATTERN)?.map(Number) ?? [];
  if (!first || first === second || Math.min(first, second) > MONTH_COUNT) return null;
  if (first > MONTH_COUNT) return 'dayFirst';
  return second > MONTH_COUNT ? 'monthFirst' : 'ambiguous';
}

function expandYear(year) {
  if (year.length !== 2) return year;
  return `${Number(year) >= FIRST_TWO_DIGIT_YEAR_OF_1900S ? 19 : 20}${year}`;
}

/** Returns `[year, month, day]` from the three `parts` of a date. */
function orderDateParts(parts, dateOrder, monthsByName) {
  const namedMonth = parts.find(part => monthsByName.has(part));
  if (namedMonth) {
    const numbers = parts.filter(part => part !== namedMonth);
    const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
    return [year, monthsByName.get(namedMonth), day];
  }
  if (parts[0].length === 4) return parts;
  const [first, second, year] = parts;
  return dateOrder === 'monthFirst' ? [year, first, second] : [year, second, first];
}

/** Returns `text` as YYYY-MM-DD. */
function parseDate(text, dateOrder, monthsByName) {
  const parts = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(?<=\d)(st|nd|rd|th)\b|\b(of|de)\b/g, '')
    .split(/[ ,./-]+/)
    .filter(Boolean);
  if (parts.length !== 3 || new Set(parts.filter(part => monthsByName.has(part))).size > 1) {
    throw new CellError(UNREADABLE_MESSAGE);
  }
  const [year = '', month, day] = orderDateParts(parts, dateOrder, monthsByName);
  const date = `${expandYear(year)}-${padNumber(month)}-${padNumber(day)}`;
  // The Date constructor carries 30 February into March.
  if (!new Date(date).toJSON()?.startsWith(date)) throw new CellError(UNREADABLE_MESSAGE);
  return date;
}

/** Returns the groups of TIME_PATTERN as HH:mm:ss. */
function formatTime({hour, minute = '00', second = '00', period}) {
  const hourOfDay = period ? (Number(hour) % 12) + (period === 'p' ? 12 : 0) : hour;
  return `${padNumber(hourOfDay)}:${minute}:${second}`;
}

function toInstant(localTime, {zone, offset = zone && 'Z'}, timeZone) {
  const date = new Date(`${localTime}${offset ?? 'Z'}`);
  if (Number.isNaN(date.getTime())) throw new CellError('Write a time like 09:30');
  if (offset) return date;
  const zonedDate = new TZDate(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    date.getUTCHours(),
    date.getUTCMinutes(),
    date.getUTCSeconds(),
    timeZone,
  );
  return new Date(zonedDate.getTime());
}

/**
 * Returns `cell` as an ISO 8601 instant. `dateOrder` decides a date such as 03/04/2027, which is
 * refused when the order is null. A time without an offset is in `timeZone`.
 */
export function readDateCell(cell, {dateOrder, monthsByName, timeZone}) {
  const text = normalizeText(cell);
  if (text.length > MAX_DATE_LENGTH) throw new CellError(UNREADABLE_MESSAGE);
  if (SERIAL_NUMBER_PATTERN.test(text)) {
    throw new CellError('The spreadsheet saved this date as a number. Format the column as Date');
  }
  const evidence = getDateOrderEvidence(text);
  if (evidence === 'ambiguous' && !dateOrder) {
    throw new CellError(`The column mixes day-first and month-first dates. ${UNREADABLE_MESSAGE}`);
  }
  const time = text.match(TIME_PATTERN);
  const order = evidence === 'ambiguous' ? dateOrder : evidence;
  const date = parseDate(text.slice(0, time?.index), order, monthsByName);
  const localTime = `${date}T${time ? formatTime(time.groups) : DEFAULT_TIME}`;
  return toInstant(localTime, time?.groups ?? {}, timeZone).toISOString();
}
