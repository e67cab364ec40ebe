import {roundToMajorUnit} from './money.js';

export const DEFAULT_SELF_CONSUMPTION_PERCENT = 30;
export const DEFAULT_DEGRADATION_PERCENT = 0.5;
export const PROJECTION_YEAR_COUNT = 25;
export const ESTIMATE_DISCLAIMER =
  'This is an estimate, not a guarantee. Actual savings depend on the weather, the roof, usage and future power prices.';

const DAYS_PER_YEAR = 365;
const SIZE_STEP_KW = 0.5;
const BILLS_PER_YEAR = {monthlyBill: 12, quarterlyBill: 4};

/**
 * Returns a system's first-year figures. Money is in minor units, and tariffs in minor units per
 * kWh. `paybackYears` is null when the system saves nothing.
 */
export function calculateSolarEstimate({
  systemSizeKw,
  dailyYieldKwhPerKw,
  annualUsageKwh,
  selfConsumptionRatio,
  importTariff,
  exportTariff,
  systemPrice,
  rebatePerKw,
}) {
  const generationKwh = systemSizeKw * dailyYieldKwhPerKw * DAYS_PER_YEAR;
  const selfConsumedKwh = Math.min(generationKwh * selfConsumptionRatio, annualUsageKwh);
  const exportedKwh = generationKwh - selfConsumedKwh;
  const annualSavings = Math.round(selfConsumedKwh * importTariff + exportedKwh * exportTariff);
  const netPrice = Math.max(0, systemPrice - calculateRebate({systemSizeKw, rebatePerKw}));
  return {
    annualGenerationKwh: Math.round(generationKwh),
    annualSavings,
    netPrice,
    paybackYears: annualSavings > 0 ? Math.round((netPrice / annualSavings) * 10) / 10 : null,
  };
}

export function calculateRebate({systemSizeKw, rebatePerKw}) {
  return Math.round(systemSizeKw * rebatePerKw);
}

/** Returns the smallest size, in steps of 0.5 kW, that generates the household's yearly usage. */
export function suggestSystemSize({annualUsageKwh, dailyYieldKwhPerKw}) {
  const exactSizeKw = annualUsageKwh / (dailyYieldKwhPerKw * DAYS_PER_YEAR);
  return Math.max(1, Math.ceil(exactSizeKw / SIZE_STEP_KW)) * SIZE_STEP_KW;
}

/** Returns the yearly usage that `usageSource` selects: the typed kWh, or what the bill buys. */
export function calculateAnnualUsage({usageSource, billAmount, annualUsageKwh, importTariff}) {
  if (usageSource === 'annualUsage') return annualUsageKwh;
  return Math.round((billAmount * BILLS_PER_YEAR[usageSource]) / importTariff);
}

/**
 * Returns the first-year figures of `assumptions` (see `estimateAssumptionsSchema`), and
 * `cumulativeSavings`: the savings less the net price at the end of each year from 0 to 25.
 * A `quotedPrice` replaces the price per kW and the rebate.
 */
export function projectSavings(assumptions, {quotedPrice} = {}) {
  const {systemSizeKw, pricePerKw, dailyYieldKwhPerKw, degradationPercent} = assumptions;
  const inputs = {
    ...assumptions,
    selfConsumptionRatio: assumptions.selfConsumptionPercent / 100,
    systemPrice: quotedPrice ?? Math.round(systemSizeKw * pricePerKw),
    rebatePerKw: quotedPrice === undefined ? assumptions.rebatePerKw : 0,
  };
  const firstYear = calculateSolarEstimate(inputs);
  const cumulativeSavings = [0 - firstYear.netPrice];
  for (let age = 0; age < PROJECTION_YEAR_COUNT; age += 1) {
    const {annualSavings} = calculateSolarEstimate({
      ...inputs,
      dailyYieldKwhPerKw: dailyYieldKwhPerKw * (1 - degradationPercent / 100) ** age,
    });
    cumulativeSavings.push(cumulativeSavings[age] + annualSavings);
  }
  return {...firstYear, cumulativeSavings};
}

/** Returns "4.8 years", or "Never" for a system that saves nothing. */
export function formatPayback(paybackYears) {
  if (paybackYears === null) return 'Never';
  return paybackYears === 1 ? '1 year' : `${paybackYears} years`;
}

/** Returns `amount` rounded to whole major units, since cents would overstate an estimate's precision. */
export function roundEstimatedAmount(amount, currency) {
  // Adding 0 turns a negative zero into 0.
  return roundToMajorUnit(amount, currency) + 0;
}
