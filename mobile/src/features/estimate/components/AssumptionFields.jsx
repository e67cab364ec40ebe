import {Card, FormTextField, Text} from '../../../design-system';
import {AmountField} from '../../forms/AmountField';
import {FigureGrid} from './FigureGrid';
import {PriceFields} from './PriceFields';

export function AssumptionFields({form}) {
  const {control, setFocus, fieldErrors} = form;
  const getFieldProps = (name, nextName) => ({
    control,
    name,
    error: fieldErrors[name],
    keyboardType: 'decimal-pad',
    onNext: nextName && (() => setFocus(nextName)),
  });

  return (
    <Card title="Assumptions">
      <Text variant="secondary">The estimate follows any change.</Text>
      <PriceFields form={form} nextName="rebatePerKw">
        <AmountField
          {...getFieldProps('rebatePerKw', 'selfConsumptionPercent')}
          label="Rebate"
          unit="kW"
        />
      </PriceFields>
      <FigureGrid>
        <FormTextField
          {...getFieldProps('selfConsumptionPercent', 'degradationPercent')}
          label="Used on site"
          suffix="%"
          hint="Capped at the usage"
        />
        <FormTextField
          {...getFieldProps('degradationPercent', 'dailyYieldKwhPerKw')}
          label="Degradation"
          suffix="%"
          hint="Output lost each year"
        />
      </FigureGrid>
      <FormTextField
        {...getFieldProps('dailyYieldKwhPerKw')}
        label="Daily yield"
        suffix="kWh per kW"
      />
    </Card>
  );
}
