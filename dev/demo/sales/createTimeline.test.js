import {expect, test} from 'vitest';
import {createTimeline} from './createTimeline.js';

const CLOCK_TIMES = [
  [0, 1],
  [8, 1],
  [15, 59],
  [23, 58],
];

test.each(CLOCK_TIMES)('a time later today is before midnight at %i:%i', (hours, minutes) => {
  const now = new Date(2027, 0, 12, hours, minutes);

  const time = createTimeline(now).getLaterToday(0.9);

  expect(time.getTime()).toBeGreaterThan(now.getTime());
  expect(time.getDate()).toBe(12);
});

test.each(CLOCK_TIMES)('a time earlier today is after midnight at %i:%i', (hours, minutes) => {
  const now = new Date(2027, 0, 12, hours, minutes);

  const time = createTimeline(now).getEarlierToday(0.1);

  expect(time.getTime()).toBeLessThan(now.getTime());
  expect(time.getDate()).toBe(12);
});
