import {memo} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {Card, Row, SelectionMark, Text, useLayout} from '../../../design-system';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {getSelectableCardProps} from '../../reassignment/selectionProps';
import {SyncBadge} from '../../sync-status/SyncBadge';
import {DealDate} from './DealDate';
import {DealStageBadge} from './DealStageBadge';
import {DealTitle} from './DealTitle';
import {StaleBadge} from './StaleBadge';

/** The card's footer. A press beside the stage control acts as one on the card. */
function DealStatus({deal, now, cardProps: {onPress, onLongPress}, onPickStage}) {
  const {isLargeText} = useLayout();

  return (
    <Row wrap={isLargeText}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        onLongPress={onLongPress}
        style={styles.details}>
        <Row wrap>
          <DealDate deal={deal} now={now} />
          <StaleBadge deal={deal} now={now} />
          <SyncBadge recordId={deal.id} />
        </Row>
      </Pressable>
      <DealStageBadge deal={deal} onPress={onPickStage ? () => onPickStage(deal.id) : undefined} />
    </Row>
  );
}

/** One deal of a full-width list. With `onPickStage(dealId)` its stage is a control. */
export const DealCard = memo(function DealCardContent({deal, now, onPickStage, ...rowProps}) {
  const {formatMoney} = useRegionalSettings();
  const {isLargeText} = useLayout();
  const cardProps = getSelectableCardProps(deal.id, rowProps);
  const isSelecting = rowProps.isChecked !== undefined;
  const value = <Text variant="figureSmall">{formatMoney(deal.value, deal.currency)}</Text>;

  return (
    <Card
      gap="xs"
      footer={
        <DealStatus
          deal={deal}
          now={now}
          cardProps={cardProps}
          onPickStage={isSelecting ? undefined : onPickStage}
        />
      }
      {...cardProps}>
      <Row gap="md" align="flex-start">
        {isSelecting ? <SelectionMark isSelected={rowProps.isChecked} /> : null}
        <DealTitle deal={deal}>{isLargeText ? value : null}</DealTitle>
        {isLargeText ? null : value}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  details: {flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', justifyContent: 'center'},
});
