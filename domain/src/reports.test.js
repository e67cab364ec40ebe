import {afterEach, expect, test, vi} from 'vitest';
import {calculateConversionRate, formatConversionRate, getReportRanges} from './reports.js';

afterEach(() => vi.unstubAllEnvs());

function getSydneyRanges(period, time) {
  vi.stubEnv('TZ', 'Australia/Sydney');
  return getReportRanges(period, new Date(time));
}

test('2027-01-31T21:30Z is in February in Sydney', () => {
  expect(getSydneyRanges('month', '2027-01-31T21:30:00Z')).toMatchObject({
    from: '2027-01-31T13:00:00.000Z',
    to: '2027-02-28T13:00:00.000Z',
  });
});

test('a week up to Wednesday is compared with the previous Monday to Wednesday', () => {
  expect(getSydneyRanges('week', '2027-01-13T10:00:00+11:00')).toMatchObject({
    previousFrom: '2027-01-03T13:00:00.000Z',
    previousTo: '2027-01-06T13:00:00.000Z',
  });
});

test('30 March is compared with all of February and no more', () => {
  expect(getSydneyRanges('month', '2027-03-30T10:00:00+11:00').previousTo).toBe(
    '2027-02-28T13:00:00.000Z',
  );
});

test('the last day of February is compared with all of January', () => {
  expect(getSydneyRanges('month', '2027-02-28T10:00:00+11:00').previousTo).toBe(
    '2027-01-31T13:00:00.000Z',
  );
});

test('a quarter across the end of daylight saving runs between local midnights', () => {
  expect(getSydneyRanges('quarter', '2027-05-10T10:00:00+10:00')).toMatchObject({
    from: '2027-03-31T13:00:00.000Z',
    to: '2027-06-30T14:00:00.000Z',
  });
});

test.each([
  [1, 4, '25%'],
  [2, 3, '67%'],
  [0, 5, '0%'],
  [0, 0, '—'],
])('%i converted of %i leads reads %s', (convertedCount, leadCount, expectedText) => {
  expect(formatConversionRate(calculateConversionRate({leadCount, convertedCount}))).toBe(
    expectedText,
  );
});
