import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {
  Card,
  IconButton,
  Row,
  SelectionMark,
  sizes,
  spacing,
  Stack,
  Text,
} from '../../../design-system';
import {ChevronsUpDownIcon} from '../../../design-system/icons';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {getSelectableCardProps} from '../../reassignment/selectionProps';
import {SyncBadge} from '../../sync-status/SyncBadge';
import {DealDate} from './DealDate';
import {getStageControlLabel} from './DealStageBadge';
import {DealTitle} from './DealTitle';
import {StaleBadge} from './StaleBadge';

/** One deal of a tablet's column. */
export const BoardCard = memo(function BoardCardContent({deal, now, onPickStage, ...rowProps}) {
  const {formatMoney} = useRegionalSettings();
  const isSelecting = rowProps.isChecked !== undefined;

  return (
    <Stack gap="none" style={styles.fill}>
      <Card gap="xxs" style={styles.fill} {...getSelectableCardProps(deal.id, rowProps)}>
        <Row align="flex-start">
          <DealTitle deal={deal} />
          {isSelecting ? <SelectionMark isSelected={rowProps.isChecked} /> : null}
        </Row>
        <Row wrap gap="xs">
          <StaleBadge deal={deal} now={now} />
          <SyncBadge recordId={deal.id} />
        </Row>
        <Row
          wrap
          gap="xs"
          justify="space-between"
          style={[styles.figures, !isSelecting && styles.besideStageButton]}>
          <Text variant="figureSmall">{formatMoney(deal.value, deal.currency)}</Text>
          <DealDate deal={deal} now={now} />
        </Row>
      </Card>
      {isSelecting ? null : (
        <IconButton
          variant="tonal"
          size="small"
          icon={ChevronsUpDownIcon}
          label={getStageControlLabel(deal)}
          onPress={() => onPickStage(deal.id)}
          style={styles.stageButton}
        />
      )}
    </Stack>
  );
});

// The stage button overlays the card, since a screen reader cannot reach a nested control.
const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  figures: {
    minHeight: 30,
    marginTop: 'auto',
    alignContent: 'center',
  },
  besideStageButton: {paddingRight: spacing.xxl + spacing.xs},
  stageButton: {position: 'absolute', right: sizes.cardPadding, bottom: sizes.cardPadding},
});
