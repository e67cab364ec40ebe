import {formatMoney, formatPhone} from '@sunward/domain';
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
    return {
      currency,
      validationContext: {
        regions: [deviceRegion, region].filter(Boolean),
        currency,
        decimalSeparator: locale.getDecimalSeparator(),
      },
      formatMoney: (amount, amountCurrency = currency) =>
        formatMoney(amount, {currency: amountCurrency, locale: localeName}),
      formatPhone: phone => formatPhone(phone, deviceRegion),
    };
  }, [currency, locale, region]);
}
