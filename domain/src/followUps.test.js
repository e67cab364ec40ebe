import {afterEach, expect, test, vi} from 'vitest';
import {getMorningAfterDays, getSnoozedTime} from './followUps.js';

afterEach(() => vi.unstubAllEnvs());

test('keeps the time of day when a one-day snooze crosses the start of daylight saving', () => {
  vi.stubEnv('TZ', 'Australia/Sydney');

  const snoozedTime = getSnoozedTime(new Date('2027-10-02T09:00+10:00'), {days: 1});

  expect(new Date(snoozedTime)).toEqual(new Date('2027-10-03T09:00+11:00'));
});

test('returns 9 am local time on a later day', () => {
  vi.stubEnv('TZ', 'Australia/Sydney');

  expect(getMorningAfterDays(new Date('2027-01-12T16:20+11:00'), 1)).toBe(
    '2027-01-12T22:00:00.000Z',
  );
});
