import {FlashList} from '@shopify/flash-list';
import {useCallback, useContext, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../tokens/spacing';
import {BottomClearanceContext} from './BottomClearanceContext';
import {Stack} from './Stack';
import {useRefreshControl} from './useRefreshControl';

// By default FlashList anchors the visible rows, which hides a row that is added at the top.
const CONTENT_POSITION = {disabled: true};

function getItemId(item) {
  return item.id;
}

/** A FlashList with the standard gutters and gaps. Other props go to FlashList. */
export function List({
  renderItem,
  columnCount = 1,
  gap = 'md',
  gutter = sizes.gutter,
  header,
  footer,
  emptyState,
  isRefreshing,
  onRefresh,
  ...flashListProps
}) {
  const bottomClearance = useContext(BottomClearanceContext);
  const refreshControl = useRefreshControl({isRefreshing, onRefresh});

  // FlashList has no gap property, so each cell carries half of the gap on either side.
  const cellStyle = useMemo(
    () => ({paddingHorizontal: spacing[gap] / 2, paddingBottom: spacing[gap]}),
    [gap],
  );
  const contentStyle = {
    flexGrow: 1,
    paddingHorizontal: gutter - spacing[gap] / 2,
    paddingTop: spacing.xs,
    paddingBottom: bottomClearance + spacing.xs,
  };

  const renderCell = useCallback(
    info => <View style={[styles.grow, cellStyle]}>{renderItem(info)}</View>,
    [cellStyle, renderItem],
  );

  function renderSlot(content, style) {
    return content ? <Stack style={[cellStyle, style]}>{content}</Stack> : null;
  }

  return (
    <FlashList
      keyExtractor={getItemId}
      numColumns={columnCount}
      renderItem={renderCell}
      ListHeaderComponent={renderSlot(header)}
      ListFooterComponent={renderSlot(footer)}
      ListEmptyComponent={renderSlot(emptyState, styles.grow)}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
      {...flashListProps}
    />
  );
}

const styles = StyleSheet.create({grow: {flexGrow: 1}});
