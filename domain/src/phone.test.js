import {expect, test} from 'vitest';
import {formatPhone, normalizePhone} from './phone.js';

test.each([
  '0491-570-156',
  '+61 (0)491 570 156',
  '0491\u200E 570 156',
  '+61\uFE0D 491 570 156',
  '491570156',
])('normalises %j in Australia', input => {
  expect(normalizePhone(input, ['AU'])).toBe('+61491570156');
});

test("falls back to the organisation's region when the number is invalid in the device's", () => {
  expect(normalizePhone('0491-570-156', ['US', 'AU'])).toBe('+61491570156');
});

test("prefers the device's region when the number is valid there", () => {
  expect(normalizePhone('(202) 555-0142', ['US', 'AU'])).toBe('+12025550142');
});

test('ignores a region that has no numbering plan', () => {
  expect(normalizePhone('0491 570 156', ['419', 'AU'])).toBe('+61491570156');
});

test.each(['12345', '+61 4915 7015 6123 4567', 'call me', '0491 570 156 ext 12'])(
  'rejects %j',
  input => {
    expect(normalizePhone(input, ['AU'])).toBeNull();
  },
);

test('shows a service number without a leading zero', () => {
  const phone = normalizePhone('1300 975 707', ['AU']);

  expect([phone, formatPhone(phone, 'AU')]).toEqual(['+611300975707', '1300 975 707']);
});

test('shows a foreign number with its country code', () => {
  expect(formatPhone('+61491570156', 'US')).toBe('+61 491 570 156');
});
