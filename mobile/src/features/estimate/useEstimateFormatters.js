import {roundEstimatedAmount} from '@sunward/domain';
import {useAdapters} from '../../adapters/AdaptersContext';
import {useRegionalSettings} from '../organization/useRegionalSettings';

/** Returns the formatters of an estimate's figures. Amounts default to the organisation's currency. */
export function useEstimateFormatters() {
  const {locale} = useAdapters();
  const {currency, formatMoney} = useRegionalSettings();
  return {
    formatEstimatedMoney: (amount, amountCurrency = currency) =>
      formatMoney(roundEstimatedAmount(amount, amountCurrency), amountCurrency),
    formatEnergy: energyKwh => `${Math.round(energyKwh).toLocaleString(locale.getLocale())} kWh`,
  };
}
