import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  formatMoney,
  formatMoneyInput,
  MAX_MONEY_AMOUNT,
  parseMoney,
  roundToMajorUnit,
} from './money.js';

test.each([
  ['8200.30', '.', 820030],
  ['8,990.50', '.', 899050],
  ['8.990,50', ',', 899050],
  ['8,990', '.', 899000],
  ['8.990', ',', 899000],
  ['$ 12 500', '.', 1250000],
])('reads %j with decimal separator %j', (text, decimalSeparator, expectedAmount) => {
  expect(parseMoney(text, {currency: 'AUD', decimalSeparator})).toBe(expectedAmount);
});

test.each(['', '-5', '8.990', '1,2,3', '12k'])('rejects %j', text => {
  expect(parseMoney(text, {currency: 'AUD', decimalSeparator: '.'})).toBeNull();
});

test("uses the currency's own exponent", () => {
  expect([parseMoney('500', {currency: 'JPY'}), parseMoney('500', {currency: 'KWD'})]).toEqual([
    500, 500000,
  ]);
});

test('shows cents only when there are some', () => {
  const options = {currency: 'AUD', locale: 'en-AU'};

  expect([formatMoney(899000, options), formatMoney(899050, options)]).toEqual([
    '$8,990',
    '$8,990.50',
  ]);
});

test('reads back every amount that it offers for editing', () => {
  const optionsArbitrary = fc.record({
    currency: fc.constantFrom('AUD', 'JPY', 'KWD'),
    decimalSeparator: fc.constantFrom('.', ','),
  });
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: MAX_MONEY_AMOUNT}),
      optionsArbitrary,
      (amount, options) => {
        expect(parseMoney(formatMoneyInput(amount, options), options)).toBe(amount);
      },
    ),
    {seed: 1},
  );
});

test.each([
  ['AUD', 224_800],
  ['JPY', 224_763],
])('rounds an estimate to a whole unit of %s', (currency, expectedAmount) => {
  expect(roundToMajorUnit(224_762.5, currency)).toBe(expectedAmount);
});
