import {object} from 'yup';
import {getCurrencyExponent, toMajorUnits} from './money.js';
import {
  allowEmpty,
  createEnumField,
  createListField,
  createMoneyField,
  createNumberField,
  createObjectField,
  createTextField,
  requireValue,
} from './schemaFields.js';
import {calculateAnnualUsage, suggestSystemSize} from './solarEstimate.js';
import {assertNoFieldErrors, validateFields} from './validation.js';

const MAX_SOLAR_REGION_COUNT = 200;

export const USAGE_SOURCE_LABELS = {
  quarterlyBill: 'Quarterly bill',
  monthlyBill: 'Monthly bill',
  annualUsage: 'Yearly usage',
};

const MAX_ANNUAL_USAGE_KWH = 10_000_000;
const MAX_SYSTEM_SIZE_KW = 100_000;

// Scaling by a power of ten leaves binary rounding noise in the last digits.
const removeRoundingNoise = number => Number(number.toPrecision(12));

/** A number is in minor units per kWh and may be fractional. Text is in major units. */
function createTariffField({min}) {
  return createNumberField({min, max: 1_000_000})
    .transform((value, typedValue, _schema, {context}) =>
      typeof typedValue === 'string' && typeof value === 'number' && context?.currency
        ? removeRoundingNoise(value * 10 ** getCurrencyExponent(context.currency))
        : value,
    )
    .typeError('Enter a price per kWh, such as 0.34');
}

/** Returns `tariff` as the editable text that a tariff field reads back. */
export function formatTariffInput(tariff, {currency, decimalSeparator = '.'}) {
  return String(removeRoundingNoise(toMajorUnits(tariff, currency))).replace('.', decimalSeparator);
}

export function createPercentField() {
  return requireValue(createNumberField({min: 0, max: 100}), 'Add a percentage');
}

const REGION_FIGURE_FIELDS = {
  dailyYieldKwhPerKw: requireValue(createNumberField({min: 0.1, max: 12}), 'Add a daily yield'),
  rebatePerKw: requireValue(createMoneyField(), 'Add a rebate, or 0'),
};

const PRICE_FIELDS = {
  importTariff: requireValue(createTariffField({min: 0.01}), 'Add a price per kWh'),
  exportTariff: requireValue(createTariffField({min: 0}), 'Add a price per kWh, or 0'),
  pricePerKw: requireValue(createMoneyField(), 'Add a price per kW'),
};

const createRegionNameField = message => requireValue(createTextField(80), message);
const createSystemSizeField = () => createNumberField({min: 0.1, max: MAX_SYSTEM_SIZE_KW});
const createUsageField = () => createNumberField({min: 0, max: MAX_ANNUAL_USAGE_KWH});

export const solarRegionSchema = createObjectField(
  {
    name: createRegionNameField('Add a name'),
    ...REGION_FIGURE_FIELDS,
  },
  'Send a region as an object',
);

function hasUniqueNames(regions) {
  const names = regions
    .filter(region => typeof region?.name === 'string')
    .map(region => region.name.toLowerCase());
  return new Set(names).size === names.length;
}

export const solarSettingsSchema = object({
  ...PRICE_FIELDS,
  taxPercent: createPercentField(),
  regions: createListField(
    solarRegionSchema,
    MAX_SOLAR_REGION_COUNT,
    `Keep at most ${MAX_SOLAR_REGION_COUNT} regions`,
  )
    .typeError('Send a list of regions')
    .required('Send a list of regions')
    .test({message: 'Give each region its own name', test: hasUniqueNames, skipAbsent: true}),
});

/** Everything from which `projectSavings` computes an estimate. A proposal stores one. */
export const estimateAssumptionsSchema = createObjectField(
  {
    regionName: createRegionNameField('Choose a region'),
    systemSizeKw: requireValue(createSystemSizeField(), 'Add a system size'),
    annualUsageKwh: requireValue(createUsageField(), 'Add the yearly usage'),
    ...REGION_FIGURE_FIELDS,
    ...PRICE_FIELDS,
    selfConsumptionPercent: createPercentField(),
    degradationPercent: requireValue(createNumberField({min: 0, max: 10}), 'Add a percentage'),
  },
  'Send an estimate as an object',
);

const usageEstimateSchema = estimateAssumptionsSchema.shape({
  usageSource: createEnumField(Object.keys(USAGE_SOURCE_LABELS)),
  systemSizeKw: allowEmpty(createSystemSizeField()),
});
const billEstimateSchema = usageEstimateSchema
  .omit(['annualUsageKwh'])
  .shape({billAmount: requireValue(createMoneyField(), 'Add the amount of the bill')});

/**
 * Returns `{assumptions, suggestedSizeKw}` for the typed values of the estimate form, or throws a
 * FieldValidationError. A blank `systemSizeKw` takes the suggested size.
 */
export function parseEstimateForm(typedValues, context) {
  const schema =
    typedValues.usageSource === 'annualUsage' ? usageEstimateSchema : billEstimateSchema;
  const {usageSource, billAmount, ...values} = validateFields(schema, typedValues, context);
  const annualUsageKwh = calculateAnnualUsage({...values, usageSource, billAmount});
  assertNoFieldErrors(
    annualUsageKwh > MAX_ANNUAL_USAGE_KWH ? {billAmount: 'Enter a smaller amount'} : {},
  );
  const suggestedSizeKw = suggestSystemSize({...values, annualUsageKwh});
  const systemSizeKw = values.systemSizeKw ?? suggestedSizeKw;
  assertNoFieldErrors(
    systemSizeKw > MAX_SYSTEM_SIZE_KW
      ? {systemSizeKw: 'The suggested size is too large. Enter one'}
      : {},
  );
  return {assumptions: {...values, annualUsageKwh, systemSizeKw}, suggestedSizeKw};
}
