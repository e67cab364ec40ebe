import {useWatch} from 'react-hook-form';
import {Banner} from '../../../design-system';

export function CurrencyChangeBanner({control, savedCurrency}) {
  const currency = useWatch({control, name: 'currency'});
  if (currency === savedCurrency) return null;

  return (
    <Banner
      tone="warning"
      title="Prices are not converted"
      message={`After you save, enter your product prices and the amounts in Solar settings again in ${currency}.`}
    />
  );
}
