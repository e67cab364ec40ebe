import {ESTIMATE_DISCLAIMER, formatPayback, PROJECTION_YEAR_COUNT} from '@sunward/domain';
import {Card, HeroCard, HeroFigure, LineChart, MetricTile, Text} from '../../../design-system';
import {formatSystemSize} from '../../../utils/formatText';
import {useEstimateFormatters} from '../useEstimateFormatters';
import {FigureGrid} from './FigureGrid';

export function EstimateResult({estimate: {assumptions, projection}}) {
  const {formatEnergy, formatEstimatedMoney} = useEstimateFormatters();
  const paybackYear = projection.cumulativeSavings.findIndex(amount => amount >= 0);

  return (
    <>
      <HeroCard aria-live="polite">
        <Text variant="secondary" color="onHeroSecondary">
          Estimated first-year saving
        </Text>
        <HeroFigure>{formatEstimatedMoney(projection.annualSavings)}</HeroFigure>
        <Text variant="secondary" color="onHeroSecondary">
          {`${formatSystemSize(assumptions.systemSizeKw)} in ${assumptions.regionName}`}
        </Text>
      </HeroCard>
      <FigureGrid>
        <MetricTile label="Net price" value={formatEstimatedMoney(projection.netPrice)} />
        <MetricTile label="Simple payback" value={formatPayback(projection.paybackYears)} />
        <MetricTile
          label="Yearly generation"
          value={formatEnergy(projection.annualGenerationKwh)}
        />
        <MetricTile label="Yearly usage" value={formatEnergy(assumptions.annualUsageKwh)} />
      </FigureGrid>
      <Card title={`Savings over ${PROJECTION_YEAR_COUNT} years`}>
        <LineChart
          label="Cumulative savings less the net price"
          points={projection.cumulativeSavings.map((amount, year) => ({x: year, y: amount}))}
          formatX={year => (year === 0 ? 'Today' : `Year ${year}`)}
          formatY={amount => formatEstimatedMoney(amount)}
          crossingLabel={`Paid off in year ${paybackYear}`}
        />
        <Text variant="caption">{ESTIMATE_DISCLAIMER}</Text>
      </Card>
    </>
  );
}
