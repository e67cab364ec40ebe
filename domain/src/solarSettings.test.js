import {expect, test} from 'vitest';
import {formatTariffInput, parseEstimateForm} from './solarSettings.js';

const CONTEXT = {currency: 'AUD', decimalSeparator: '.'};
const TYPED_VALUES = {
  regionName: 'Sydney',
  usageSource: 'quarterlyBill',
  billAmount: '595',
  annualUsageKwh: '',
  systemSizeKw: '',
  dailyYieldKwhPerKw: '3.9',
  rebatePerKw: '200',
  importTariff: '0.34',
  exportTariff: '0.05',
  pricePerKw: '1,100',
  selfConsumptionPercent: '30',
  degradationPercent: '0.5',
};

const parseAssumptions = (values, context = CONTEXT) =>
  parseEstimateForm({...TYPED_VALUES, ...values}, context).assumptions;

test('converts a quarterly bill to yearly usage at the import tariff', () => {
  expect(parseAssumptions({}).annualUsageKwh).toBe(7000);
});

test('takes the suggested size when the size is blank', () => {
  expect(parseAssumptions({}).systemSizeKw).toBe(5);
});

test('keeps a typed size', () => {
  expect(parseAssumptions({systemSizeKw: '6.6'}).systemSizeKw).toBe(6.6);
});

test('ignores the bill when the usage is typed', () => {
  const values = {usageSource: 'annualUsage', annualUsageKwh: '5,200', billAmount: 'abc'};
  expect(parseAssumptions(values).annualUsageKwh).toBe(5200);
});

test('reads a tariff with a fraction of a cent in a comma locale', () => {
  const context = {currency: 'EUR', decimalSeparator: ','};
  const values = {importTariff: '0,287', pricePerKw: '1100'};
  expect(parseAssumptions(values, context).importTariff).toBe(28.7);
});

test('refuses an import tariff of 0, from which no usage follows', () => {
  expect(() => parseAssumptions({importTariff: '0'})).toThrow('Invalid value for importTariff');
});

test('formats a tariff without rounding noise', () => {
  expect(formatTariffInput(28.7, CONTEXT)).toBe('0.287');
});

test('refuses a suggested size above the largest that a record holds', () => {
  const values = {usageSource: 'annualUsage', annualUsageKwh: '9000000', dailyYieldKwhPerKw: '0.1'};
  expect(() => parseAssumptions(values)).toThrow('Invalid value for systemSizeKw');
});
