import {DEAL_STAGE_LABELS, DEFAULT_PROBABILITY_BY_STAGE, isClosedStage} from '@sunward/domain';
import {EmptyState, Row, Text} from '../../../design-system';
import {formatCount, joinDetails} from '../../../utils/formatText';
import {STAGE_APPEARANCE} from '../stageAppearance';
import {useDealTotals} from '../useDealTotals';
import {DealCard} from './DealCard';
import {StageList} from './StageList';

/** The deals under a phone's active stage tab. Other props go to `StageList`. */
export function StagePage({column: {stage, deals}, ...listProps}) {
  const {total} = useDealTotals(deals);
  const summary = joinDetails(
    formatCount(deals.length, 'deal'),
    !isClosedStage(stage) && `${DEFAULT_PROBABILITY_BY_STAGE[stage]}% likely`,
  );

  return (
    <StageList
      deals={deals}
      CardComponent={DealCard}
      header={
        deals.length > 0 ? (
          <Row wrap justify="space-between">
            <Text variant="secondary">{summary}</Text>
            <Text variant="figureSmall">{total}</Text>
          </Row>
        ) : null
      }
      emptyState={
        <EmptyState
          icon={STAGE_APPEARANCE[stage].icon}
          title={`No deals in ${DEAL_STAGE_LABELS[stage]}`}
          message="Tap the stage on a deal’s card to move it here."
        />
      }
      {...listProps}
    />
  );
}
