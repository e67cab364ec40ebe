import {DEAL_STAGE_LABELS} from '@sunward/domain';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {
  Badge,
  createThemedStyles,
  Row,
  sizes,
  spacing,
  Text,
  useLayout,
  useScreenInsets,
} from '../../../design-system';
import {STAGE_APPEARANCE} from '../stageAppearance';
import {useDealTotals} from '../useDealTotals';
import {BoardCard} from './BoardCard';
import {StageList} from './StageList';

// In portrait this leaves the edge of the fourth column in view, as a cue to scroll.
const MIN_COLUMN_WIDTH = 214;

function StageColumn({column: {stage, deals}, minWidth, ...listProps}) {
  const styles = useStyles();
  const {total} = useDealTotals(deals);
  const [width, setWidth] = useState(minWidth);

  return (
    <View
      role="group"
      aria-label={DEAL_STAGE_LABELS[stage]}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={[styles.column, {width: minWidth}]}>
      <Row wrap justify="space-between" gap="xs" style={styles.heading}>
        <Row>
          <Text variant="bodyBold" role="heading">
            {DEAL_STAGE_LABELS[stage]}
          </Text>
          <Badge label={deals.length.toLocaleString('en')} tone={STAGE_APPEARANCE[stage].tone} />
        </Row>
        <Text variant="label">{total}</Text>
      </Row>
      <StageList
        deals={deals}
        CardComponent={BoardCard}
        columnCount={Math.max(Math.floor(width / minWidth), 1)}
        gap="sm"
        gutter={spacing.sm}
        emptyState={
          <Text variant="secondary" align="center" style={styles.emptyText}>
            No deals here yet
          </Text>
        }
        {...listProps}
      />
    </View>
  );
}

/** A tablet's `columns`, which scroll sideways when they do not fit. Other props go to each list. */
export function PipelineBoard({columns, ...listProps}) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const {fontScale} = useLayout();
  const bottomInset = listProps.selection.isActive ? 0 : insets.bottom;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.board, {paddingBottom: bottomInset + spacing.md}]}>
      {columns.map(column => (
        <StageColumn
          key={column.stage}
          column={column}
          minWidth={MIN_COLUMN_WIDTH * Math.max(fontScale, 1)}
          {...listProps}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors, radius}) => ({
  board: {flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: sizes.gutter},
  column: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.neutralContainer,
  },
  heading: {padding: spacing.md, paddingBottom: spacing.sm},
  emptyText: {paddingVertical: spacing.xl},
}));
