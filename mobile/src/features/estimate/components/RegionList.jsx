import {solarRegionSchema} from '@sunward/domain';
import {
  Banner,
  Card,
  EmptyState,
  FormTextField,
  Grid,
  MenuRow,
  RowGroup,
  Section,
} from '../../../design-system';
import {MapPinIcon, SunIcon} from '../../../design-system/icons';
import {joinDetails} from '../../../utils/formatText';
import {AmountField} from '../../forms/AmountField';
import {ItemSheet} from '../../forms/ItemSheet';
import {useItemList} from '../../forms/useItemList';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {formatRegionInputs} from '../typedValues';

const NEW_REGION = {name: '', dailyYieldKwhPerKw: null, rebatePerKw: 0};

function renderRegionFields({control, setFocus, submit}) {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        onNext={() => setFocus('dailyYieldKwhPerKw')}
      />
      <Grid>
        <FormTextField
          control={control}
          name="dailyYieldKwhPerKw"
          label="Daily yield"
          hint="kWh per kW of panels"
          keyboardType="decimal-pad"
          onNext={() => setFocus('rebatePerKw')}
        />
        <AmountField
          control={control}
          name="rebatePerKw"
          label="Rebate"
          unit="kW"
          onDone={submit}
        />
      </Grid>
    </>
  );
}

export function RegionList({control}) {
  const regionalSettings = useRegionalSettings();
  const {formatMoney, formatDecimalInput} = regionalSettings;
  const list = useItemList({control, name: 'regions'});
  const region = list.selectedItem ?? NEW_REGION;

  return (
    <Section title="Regions" actionLabel="Add region" onAction={() => list.editItem(NEW_REGION)}>
      {list.error ? <Banner tone="error" isCompact title={list.error} /> : null}
      {list.items.length === 0 ? (
        <Card>
          <EmptyState
            isCompact
            icon={MapPinIcon}
            title="No regions yet"
            message="The savings estimate stays hidden until you add one."
          />
        </Card>
      ) : (
        <RowGroup>
          {list.items.map((item, index) => (
            <MenuRow
              key={index}
              icon={SunIcon}
              tone="warning"
              title={item.name}
              subtitle={joinDetails(
                `${formatDecimalInput(item.dailyYieldKwhPerKw)} kWh/kW a day`,
                item.rebatePerKw > 0 && `${formatMoney(item.rebatePerKw)}/kW rebate`,
              )}
              onPress={() => list.editItem(item, index)}
            />
          ))}
        </RowGroup>
      )}
      <ItemSheet
        {...list.sheetProps}
        title={list.isNewItem ? 'New region' : 'Edit region'}
        submitLabel="Done"
        schema={solarRegionSchema}
        defaultValues={{name: region.name, ...formatRegionInputs(region, regionalSettings)}}
        renderFields={renderRegionFields}
      />
    </Section>
  );
}
