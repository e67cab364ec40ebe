import {Button, IconButton, useLayout} from '../../../design-system';
import {ListChecksIcon} from '../../../design-system/icons';

/** Adds the shown `records` to the selection, or clears it once it has them all. */
export function SelectAllButton({records, selection: {selectedIds, selectIds}}) {
  const {isCompact, isLandscape, isLargeText, isTablet} = useLayout();
  const isAllSelected = records.length > 0 && records.every(({id}) => selectedIds.has(id));
  const buttonProps = {
    label: isAllSelected ? 'Clear' : 'Select all',
    onPress: () => selectIds(isAllSelected ? [] : [...selectedIds, ...records.map(({id}) => id)]),
  };

  // A narrow header, such as a portrait tablet's list pane, has no room for a label beside its title.
  const isNarrow = isLargeText || isCompact || (isTablet && !isLandscape);
  return isNarrow ? (
    <IconButton
      variant={isAllSelected ? 'tonal' : 'outline'}
      icon={ListChecksIcon}
      {...buttonProps}
    />
  ) : (
    <Button variant="tonal" size="medium" {...buttonProps} />
  );
}
