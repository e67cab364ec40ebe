import {expect, test} from 'vitest';
import {parseDecimal} from './decimal.js';

test.each([
  ['0.345', ','],
  ['0,345', '.'],
])('reads %j as a fraction where the decimal separator is %j', (text, decimalSeparator) => {
  expect(parseDecimal(text, decimalSeparator)).toBe(0.345);
});
