import {USAGE_SOURCE_LABELS} from '@sunward/domain';
import {Card, FormSelectField, FormTextField, Grid, SelectField} from '../../../design-system';
import {AmountField} from '../../forms/AmountField';
import {toOptions} from '../../forms/toOptions';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {FigureGrid} from './FigureGrid';

const USAGE_SOURCE_OPTIONS = toOptions(USAGE_SOURCE_LABELS);

export function HouseholdFields({form}) {
  const {formatDecimalInput} = useRegionalSettings();
  const {control, typedValues, fieldErrors, regions, estimate} = form;
  const getFieldProps = name => ({control, name, error: fieldErrors[name]});
  const suggestedSize = formatDecimalInput(estimate?.suggestedSizeKw);

  return (
    <Card>
      <FigureGrid>
        <SelectField
          label="Region"
          options={regions.map(({name}) => ({value: name, label: name}))}
          value={typedValues.regionName}
          placeholder={typedValues.regionName}
          onChange={form.selectRegion}
        />
        <FormSelectField
          control={control}
          name="usageSource"
          label="Based on"
          options={USAGE_SOURCE_OPTIONS}
        />
      </FigureGrid>
      <Grid>
        {typedValues.usageSource === 'annualUsage' ? (
          <FormTextField
            key="usage"
            {...getFieldProps('annualUsageKwh')}
            label="Yearly usage"
            suffix="kWh"
            keyboardType="decimal-pad"
          />
        ) : (
          <AmountField
            key="bill"
            {...getFieldProps('billAmount')}
            label="Bill amount"
            hint="Without fixed charges"
          />
        )}
        <FormTextField
          {...getFieldProps('systemSizeKw')}
          label="System size"
          suffix="kW"
          keyboardType="decimal-pad"
          placeholder={suggestedSize || 'Auto'}
          hint={estimate ? `Suggested: ${suggestedSize} kW` : 'Blank for a suggestion'}
        />
      </Grid>
    </Card>
  );
}
