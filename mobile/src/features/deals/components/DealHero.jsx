import {DEAL_STAGE_LABELS, DEAL_STAGES, isClosedStage} from '@sunward/domain';
import {useMemo} from 'react';
import {View} from 'react-native';
import {createThemedStyles, HeroCard, HeroFigure, Row, Stack, Text} from '../../../design-system';
import {formatDate} from '../../../utils/formatDate';
import {useDealTotals} from '../useDealTotals';

const PROGRESS_STAGES = DEAL_STAGES.filter(stage => stage !== 'lost');

/** A deal's value and its progress through the stages. */
export function DealHero({deal, now}) {
  const styles = useStyles();
  const {total, weightedTotal} = useDealTotals(useMemo(() => [deal], [deal]));
  const stageIndex = PROGRESS_STAGES.indexOf(deal.stage);
  const summary = isClosedStage(deal.stage)
    ? `${DEAL_STAGE_LABELS[deal.stage]} on ${formatDate(deal.closedAt, now)}`
    : `${deal.probability}% likely · ${weightedTotal}\u00A0weighted`;

  return (
    <HeroCard
      footer={
        <Stack gap="sm">
          <Row gap="xxs">
            {PROGRESS_STAGES.map((stage, index) => (
              <View key={stage} style={[styles.segment, index > stageIndex && styles.unreached]} />
            ))}
          </Row>
          <Text variant="secondary" color="onHeroSecondary">
            {summary}
          </Text>
        </Stack>
      }>
      <Text variant="secondary" color="onHeroSecondary">
        Deal value
      </Text>
      <HeroFigure>{total}</HeroFigure>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  segment: {flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.onHero},
  unreached: {opacity: 0.25},
}));
