import {formatMoney, formatMoneyInput, formatPhone} from '@sunward/domain';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useAdapters} from '../../adapters/AdaptersContext';
import {selectOrganization} from './organization';

/**
 * Returns the formatters for this device and organisation, and the `validationContext` with which
 * the domain's schemas read typed phones, numbers and amounts.
 */
export function useRegionalSettings() {
  const {locale} = useAdapters();
  const {region, currency} = useSelector(selectOrganization);

  return useMemo(() => {
    const deviceRegion = locale.getRegion();
    const localeName = locale.getLocale();
    const decimalSeparator = locale.getDecimalSeparator();
    return {
      currency,
      validationContext: {
        regions: [deviceRegion, region].filter(Boolean),
        currency,
        decimalSeparator,
      },
      formatMoney: (amount, amountCurrency = currency) =>
        formatMoney(amount, {currency: amountCurrency, locale: localeName}),
      formatMoneyInput: (amount, amountCurrency = currency) =>
        amount === null
          ? ''
          : formatMoneyInput(amount, {currency: amountCurrency, decimalSeparator}),
      formatDecimalInput: number => String(number ?? '').replace('.', decimalSeparator),
      formatPhone: phone => formatPhone(phone, deviceRegion),
    };
  }, [currency, locale, region]);
}
