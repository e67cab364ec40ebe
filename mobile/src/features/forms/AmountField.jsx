import {FormTextField} from '../../design-system';
import {useRegionalSettings} from '../organization/useRegionalSettings';

/** A form field for money in `currency`, by default the organisation's, or for money per `unit`. */
export function AmountField({currency, unit, ...fieldProps}) {
  const {formatMoney} = useRegionalSettings();
  const symbol = formatMoney(0, currency).replace(/[\d\s]/g, '');
  return (
    <FormTextField
      keyboardType="decimal-pad"
      prefix={symbol}
      suffix={unit ? `/${unit}` : undefined}
      {...fieldProps}
    />
  );
}
