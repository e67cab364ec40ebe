import {AmountField} from '../../forms/AmountField';
import {FigureGrid} from './FigureGrid';

/** The tariffs and the price per kW, which the settings default and an estimate may override. */
export function PriceFields({form: {control, setFocus, fieldErrors}, nextName, children}) {
  const getFieldProps = (name, nextFieldName) => ({
    control,
    name,
    onNext: () => setFocus(nextFieldName),
    // Only a form that validates as the user types has `fieldErrors`.
    ...(fieldErrors && {error: fieldErrors[name]}),
  });

  return (
    <FigureGrid>
      <AmountField
        {...getFieldProps('importTariff', 'exportTariff')}
        label="Import tariff"
        unit="kWh"
      />
      <AmountField
        {...getFieldProps('exportTariff', 'pricePerKw')}
        label="Export tariff"
        unit="kWh"
      />
      <AmountField {...getFieldProps('pricePerKw', nextName)} label="Installed price" unit="kW" />
      {children}
    </FigureGrid>
  );
}
