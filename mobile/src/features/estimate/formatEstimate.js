import {roundEstimatedAmount} from '@sunward/domain';
import {useRegionalSettings} from '../organization/useRegionalSettings';

/** Returns "9,395 kWh". */
export function formatEnergy(energyKwh) {
  return `${Math.round(energyKwh).toLocaleString('en')} kWh`;
}

/** Returns the formatter of an estimate's amounts. */
export function useEstimatedMoney() {
  const {currency, formatMoney} = useRegionalSettings();
  return amount => formatMoney(roundEstimatedAmount(amount, currency));
}
