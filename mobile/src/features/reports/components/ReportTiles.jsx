import {formatConversionRate} from '@sunward/domain';
import {StyleSheet} from 'react-native';
import {Grid, MetricTile, RatioBar, Stack, Text, useLayout} from '../../../design-system';
import {formatCount} from '../../../utils/formatText';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {formatInteger} from '../formatReport';
import {ChangeIndicator} from './ChangeIndicator';

// The longest amount that fits half of a phone's width at the size of a figure.
const MAX_FIGURE_LENGTH = 8;
// The same for a compact phone, at the size of a small figure.
const MAX_COMPACT_FIGURE_LENGTH = 11;

export function ReportTiles({report}) {
  const {isCompact, isTablet} = useLayout();
  const {formatMoney} = useRegionalSettings();
  const {leadCount, convertedCount, wonCount, lostCount, previous} = report;
  const formatAmount = amount => formatMoney(amount, report.currency);
  const wonValue = formatAmount(report.wonValue);
  const phoneColumnCount = isCompact && wonValue.length > MAX_COMPACT_FIGURE_LENGTH ? 1 : 2;

  function renderChange(figureName, formatDifference) {
    return (
      <Stack gap="none" justify="flex-end" style={styles.change}>
        <ChangeIndicator
          value={report[figureName]}
          previousValue={previous[figureName]}
          formatDifference={formatDifference}
        />
      </Stack>
    );
  }

  return (
    <Grid columnCount={isTablet ? 4 : phoneColumnCount}>
      <MetricTile
        label="Conversion rate"
        value={formatConversionRate(report.conversionRate)}
        caption={
          leadCount > 0
            ? `${formatInteger(convertedCount)} of ${formatCount(leadCount, 'lead')}`
            : 'No new leads'
        }>
        {renderChange('conversionRate', difference => formatCount(difference, 'point'))}
      </MetricTile>
      <MetricTile
        label="Won versus lost"
        value={
          <>
            {`${formatInteger(wonCount)} `}
            <Text variant="label" color="textSecondary">
              to
            </Text>
            {` ${formatInteger(lostCount)}`}
          </>
        }>
        <RatioBar
          data={[
            {label: 'Won', value: wonCount},
            {label: 'Lost', value: lostCount},
          ]}
        />
        {renderChange('wonCount', difference => formatCount(difference, 'win'))}
      </MetricTile>
      <MetricTile label="New leads" value={formatInteger(leadCount)}>
        {renderChange('leadCount', difference => formatCount(difference, 'lead'))}
      </MetricTile>
      <MetricTile
        label="Value won"
        value={
          <Text variant={wonValue.length > MAX_FIGURE_LENGTH ? 'figureSmall' : 'figure'}>
            {wonValue}
          </Text>
        }>
        {renderChange('wonValue', formatAmount)}
      </MetricTile>
    </Grid>
  );
}

const styles = StyleSheet.create({change: {flexGrow: 1, marginTop: 6}});
