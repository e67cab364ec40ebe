import {OPEN_DEAL_STAGES} from '@sunward/domain';
import {View} from 'react-native';
import {createThemedStyles, HeroCard, HeroFigure, Row, Stack, Text} from '../../../design-system';
import {formatCount, formatSystemSize, joinDetails} from '../../../utils/formatText';
import {useRegionalSettings} from '../../organization/useRegionalSettings';

const OPACITY_BY_STAGE = {prospect: 0.35, site_survey: 0.55, proposal: 0.8, negotiation: 1};

function StageBar({stages}) {
  const styles = useStyles();
  const filledStages = OPEN_DEAL_STAGES.filter(stage => stages[stage].value > 0);
  const totalValue = filledStages.reduce((total, stage) => total + stages[stage].value, 0);
  return (
    <Row gap="xxs">
      {filledStages.map(stage => (
        <View
          key={stage}
          style={[
            styles.segment,
            {flex: (100 * stages[stage].value) / totalValue, opacity: OPACITY_BY_STAGE[stage]},
          ]}
        />
      ))}
      {filledStages.length === 0 ? <View style={[styles.segment, styles.emptySegment]} /> : null}
    </Row>
  );
}

export function PipelineHero({pipeline, systemSizeKw, onPress}) {
  const {formatMoney} = useRegionalSettings();
  const openValue = formatMoney(pipeline.openValue);
  const summary = joinDetails(
    formatCount(pipeline.openCount, 'open deal'),
    systemSizeKw > 0 && formatSystemSize(Math.round(systemSizeKw)),
  );

  return (
    <HeroCard
      aria-label={`Open deal value, ${openValue}`}
      onPress={onPress}
      footer={
        <Stack gap="sm">
          <StageBar stages={pipeline.stages} />
          <Text variant="secondary" color="onHeroSecondary">
            {summary}
          </Text>
        </Stack>
      }>
      <Text variant="secondary" color="onHeroSecondary">
        Open deal value
      </Text>
      <HeroFigure>{openValue}</HeroFigure>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  segment: {height: 6, minWidth: 6, borderRadius: 3, backgroundColor: colors.onHero},
  emptySegment: {flex: 1, opacity: 0.2},
}));
