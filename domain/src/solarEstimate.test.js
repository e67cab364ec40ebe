import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {calculateSolarEstimate, projectSavings, suggestSystemSize} from './solarEstimate.js';

const INPUTS = {
  systemSizeKw: 6.6,
  dailyYieldKwhPerKw: 3.9,
  annualUsageKwh: 7000,
  selfConsumptionRatio: 0.3,
  importTariff: 34,
  exportTariff: 5,
  systemPrice: 750000,
  rebatePerKw: 20000,
};

describe('calculateSolarEstimate', () => {
  test('returns the figures of a 6.6 kW system in Sydney', () => {
    expect(calculateSolarEstimate(INPUTS)).toEqual({
      annualGenerationKwh: 9395,
      annualSavings: 128713,
      netPrice: 618000,
      paybackYears: 4.8,
    });
  });

  test('caps self-consumption at the usage', () => {
    const inputs = {...INPUTS, annualUsageKwh: 1000, exportTariff: 0};
    expect(calculateSolarEstimate(inputs).annualSavings).toBe(34000);
  });

  test('has no payback without savings', () => {
    const inputs = {...INPUTS, importTariff: 0, exportTariff: 0};
    expect(calculateSolarEstimate(inputs).paybackYears).toBeNull();
  });

  test('keeps the net price at 0 when the rebate exceeds the price', () => {
    expect(calculateSolarEstimate({...INPUTS, systemPrice: 1000}).netPrice).toBe(0);
  });

  test('never saves less with a larger system', () => {
    const createDecimal = (min, max) => fc.integer({min, max}).map(count => count / 100);
    const inputsArbitrary = fc.record({
      systemSizeKw: createDecimal(10, 20_000),
      dailyYieldKwhPerKw: createDecimal(10, 1200),
      annualUsageKwh: fc.integer({min: 0, max: 200_000}),
      selfConsumptionRatio: createDecimal(0, 100),
      importTariff: createDecimal(0, 10_000),
      exportTariff: createDecimal(0, 10_000),
    });
    const getSavings = inputs => calculateSolarEstimate({...INPUTS, ...inputs}).annualSavings;

    fc.assert(
      fc.property(inputsArbitrary, createDecimal(1, 5000), (inputs, addedKw) => {
        const largerInputs = {...inputs, systemSizeKw: inputs.systemSizeKw + addedKw};
        expect(getSavings(largerInputs)).toBeGreaterThanOrEqual(getSavings(inputs));
      }),
      {seed: 66, numRuns: 1000},
    );
  });
});

test('suggests the next half kilowatt that covers the usage', () => {
  expect(suggestSystemSize({annualUsageKwh: 7000, dailyYieldKwhPerKw: 3.9})).toBe(5);
});

describe('projectSavings', () => {
  // It generates 14,600 kWh in its first year and exports all of it.
  const assumptions = {
    systemSizeKw: 10,
    dailyYieldKwhPerKw: 4,
    annualUsageKwh: 0,
    selfConsumptionPercent: 30,
    importTariff: 30,
    exportTariff: 10,
    pricePerKw: 100_000,
    rebatePerKw: 20_000,
    degradationPercent: 0.5,
  };

  test('starts at the net price and degrades from the second year', () => {
    const {cumulativeSavings} = projectSavings(assumptions);
    expect(cumulativeSavings.slice(0, 3)).toEqual([-800_000, -654_000, -508_730]);
  });

  test('ends after 25 years', () => {
    const {cumulativeSavings} = projectSavings({...assumptions, degradationPercent: 0});
    expect(cumulativeSavings.at(-1)).toBe(2_850_000);
  });

  test('takes no second rebate from a quoted price', () => {
    expect(projectSavings(assumptions, {quotedPrice: 900_000}).netPrice).toBe(900_000);
  });
});
