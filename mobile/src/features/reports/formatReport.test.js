import {formatRange} from './formatReport';

test.each([
  [new Date(2027, 0, 1), new Date(2027, 1, 1), '1–31 Jan'],
  [new Date(2026, 11, 28), new Date(2027, 0, 4), '28 Dec – 3 Jan'],
  [new Date(2027, 0, 4), new Date(2027, 0, 5), '4 Jan'],
])('a range from %s until %s reads %s', (from, to, expectedText) => {
  expect(formatRange({from: from.toISOString(), to: to.toISOString()})).toBe(expectedText);
});
