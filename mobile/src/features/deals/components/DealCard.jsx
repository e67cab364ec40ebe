import {memo} from 'react';
import {Card, Row, SelectionMark, Text, useLayout} from '../../../design-system';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {getSelectableCardProps} from '../../reassignment/selectionProps';
import {SyncBadge} from '../../sync-status/SyncBadge';
import {DealDate} from './DealDate';
import {DealStageBadge} from './DealStageBadge';
import {DealTitle} from './DealTitle';
import {StaleBadge} from './StaleBadge';

/** One deal of a full-width list. With `onPickStage(dealId)` its stage is a control. */
export const DealCard = memo(function DealCardContent({deal, now, onPickStage, ...rowProps}) {
  const {formatMoney} = useRegionalSettings();
  const {isLargeText} = useLayout();
  const isSelecting = rowProps.isChecked !== undefined;
  const hasStageControl = Boolean(onPickStage) && !isSelecting;
  const value = <Text variant="figureSmall">{formatMoney(deal.value, deal.currency)}</Text>;
  const status = (
    <Row wrap={isLargeText} justify="space-between">
      <Row wrap flex={isLargeText ? undefined : 1}>
        <DealDate deal={deal} now={now} />
        <StaleBadge deal={deal} now={now} />
        <SyncBadge recordId={deal.id} />
      </Row>
      <DealStageBadge
        deal={deal}
        onPress={hasStageControl ? () => onPickStage(deal.id) : undefined}
      />
    </Row>
  );

  return (
    <Card
      gap="sm"
      footer={hasStageControl ? status : null}
      {...getSelectableCardProps(deal.id, rowProps)}>
      <Row gap="md" align="flex-start">
        {isSelecting ? <SelectionMark isSelected={rowProps.isChecked} /> : null}
        <DealTitle deal={deal} />
        {isLargeText ? null : value}
      </Row>
      {isLargeText ? value : null}
      {hasStageControl ? null : status}
    </Card>
  );
});
