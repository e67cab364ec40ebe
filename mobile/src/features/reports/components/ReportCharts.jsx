import {DEAL_STAGE_LABELS, LEAD_SOURCE_LABELS, LEAD_STATUS_LABELS} from '@sunward/domain';
import {StyleSheet} from 'react-native';
import {
  BarChart,
  Card,
  DonutChart,
  EmptyState,
  Grid,
  Text,
  useLayout,
} from '../../../design-system';
import {
  ChartColumnIcon,
  ChartPieIcon,
  HandshakeIcon,
  TrophyIcon,
} from '../../../design-system/icons';
import {formatCount} from '../../../utils/formatText';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {formatInteger} from '../formatReport';

const NO_LEADS_MESSAGE = 'No leads were added in this period.';

function toChartData(countsByKey, labels) {
  return Object.entries(countsByKey).map(([key, value]) => ({label: labels[key], value}));
}

function ChartCard({title, hasData, emptyIcon, emptyMessage, children}) {
  return (
    <Card title={title} style={styles.card}>
      {hasData ? (
        children
      ) : (
        <EmptyState isCompact tone="neutral" icon={emptyIcon} message={emptyMessage} />
      )}
    </Card>
  );
}

export function ReportCharts({report}) {
  const {isTablet} = useLayout();
  const {formatMoney} = useRegionalSettings();
  const formatAmount = amount => formatMoney(amount, report.currency);
  const stages = Object.entries(report.pipelineByStage);
  const openCount = stages.reduce((total, [, {count}]) => total + count, 0);

  return (
    <Grid columnCount={isTablet ? 2 : 1}>
      <ChartCard
        title="Leads by source"
        hasData={report.leadCount > 0}
        emptyIcon={ChartPieIcon}
        emptyMessage={NO_LEADS_MESSAGE}>
        <DonutChart
          label="Leads by source"
          data={toChartData(report.leadsBySource, LEAD_SOURCE_LABELS)}
          formatValue={formatInteger}
        />
      </ChartCard>
      <ChartCard
        title="Pipeline value by stage"
        hasData={openCount > 0}
        emptyIcon={HandshakeIcon}
        emptyMessage="No open deals. Convert a lead to start one.">
        <BarChart
          data={stages.map(([stage, {value}]) => ({label: DEAL_STAGE_LABELS[stage], value}))}
          formatValue={formatAmount}
        />
        <Text variant="caption">
          {`${formatAmount(report.openValue)} in ${formatCount(openCount, 'deal')} open now`}
        </Text>
      </ChartCard>
      <ChartCard
        title="Leads by status"
        hasData={report.leadCount > 0}
        emptyIcon={ChartColumnIcon}
        emptyMessage={NO_LEADS_MESSAGE}>
        <BarChart
          data={toChartData(report.leadsByStatus, LEAD_STATUS_LABELS)}
          formatValue={formatInteger}
        />
      </ChartCard>
      <ChartCard
        title="Why deals were lost"
        hasData={report.lostCount > 0}
        emptyIcon={TrophyIcon}
        emptyMessage="No deals were lost in this period.">
        <BarChart
          hasLongLabels
          data={report.lostReasons.map(({reason, count}) => ({label: reason, value: count}))}
          formatValue={formatInteger}
        />
        <Text variant="caption">
          {`${formatAmount(report.lostValue)} in ${formatCount(report.lostCount, 'lost deal')}`}
        </Text>
      </ChartCard>
    </Grid>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
