import {formatTariffInput} from '@sunward/domain';

// These turn stored figures into the text of form fields, with `useRegionalSettings` formatters.

export function formatPriceInputs(prices, {formatMoneyInput, validationContext}) {
  const formatTariff = tariff =>
    tariff === null ? '' : formatTariffInput(tariff, validationContext);
  return {
    importTariff: formatTariff(prices.importTariff),
    exportTariff: formatTariff(prices.exportTariff),
    pricePerKw: formatMoneyInput(prices.pricePerKw),
  };
}

export function formatRegionInputs(region, {formatMoneyInput, formatDecimalInput}) {
  return {
    dailyYieldKwhPerKw: formatDecimalInput(region.dailyYieldKwhPerKw),
    rebatePerKw: formatMoneyInput(region.rebatePerKw),
  };
}
