import {formatAge, formatDate, formatDateTime, formatShortDateTime} from './formatDate';

const NOW = new Date(2027, 0, 12, 10, 0);
const toTime = (...parts) => new Date(...parts).toISOString();

test('names today', () => {
  expect(formatDateTime(toTime(2027, 0, 12, 8, 30), NOW)).toBe('Today 8:30\u00A0am');
});

test('names the weekday and date of a later day', () => {
  expect(formatDateTime(toTime(2027, 0, 18, 15, 5), NOW)).toBe('Mon 18 Jan 3:05\u00A0pm');
});

test('adds the year to a date in another year', () => {
  expect(formatShortDateTime(toTime(2026, 11, 3, 9), NOW)).toBe('3 Dec 2026');
});

test('shows a date-only value as that calendar day', () => {
  expect(formatDate('2027-03-15', NOW)).toBe('15 Mar');
});

test('counts minutes within the hour', () => {
  expect(formatAge(toTime(2027, 0, 12, 9, 48), NOW)).toBe('12 min ago');
});
