import {DEAL_STAGE_LABELS, OPEN_DEAL_STAGES} from '@sunward/domain';
import {BarChart, Card, Section} from '../../../design-system';
import {formatCount, joinDetails} from '../../../utils/formatText';
import {useRegionalSettings} from '../../organization/useRegionalSettings';

export function StageValueSection({pipeline}) {
  const {formatMoney} = useRegionalSettings();
  if (pipeline.openCount === 0) return null;

  const data = OPEN_DEAL_STAGES.map(stage => {
    const {count, value} = pipeline.stages[stage];
    return {label: joinDetails(DEAL_STAGE_LABELS[stage], formatCount(count, 'deal')), value};
  });

  return (
    <Section title="Pipeline">
      <Card>
        <BarChart data={data} formatValue={formatMoney} hasLongLabels />
      </Card>
    </Section>
  );
}
