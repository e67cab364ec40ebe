import {XIcon} from '../../design-system/icons';
import {SelectAllButton} from './components/SelectAllButton';
import {SelectionFooter} from './components/SelectionFooter';

/**
 * Returns the `Screen` props that replace a list's header and footer while `selection` is active.
 * `records`, of `type`, are those that the list shows.
 */
export function getSelectionScreenProps(selection, type, records) {
  if (!selection.isActive) return null;
  const {selectedIds, endSelection} = selection;
  return {
    title: `${selectedIds.size.toLocaleString('en')} selected`,
    subtitle: undefined,
    onBack: endSelection,
    backIcon: XIcon,
    backLabel: 'Cancel selection',
    actions: <SelectAllButton records={records} selection={selection} />,
    floatingAction: null,
    footer: <SelectionFooter type={type} selection={selection} />,
  };
}

/**
 * Returns the props of the row `id`: a press calls `onOpen(id)` and a long press starts `selection`.
 * `isChecked` is undefined while the selection is inactive.
 */
export function getSelectionRowProps(selection, id, onOpen) {
  return {
    isChecked: selection.selectedIds?.has(id),
    onPress: selection.isActive ? selection.toggleId : onOpen,
    onLongPress: selection.isAvailable ? selection.toggleId : undefined,
  };
}

/** Returns the `Card` props of the row `id`, from those of `getSelectionRowProps`. */
export function getSelectableCardProps(id, {isChecked, onPress, onLongPress}) {
  return {
    onPress: () => onPress(id),
    onLongPress: onLongPress && (() => onLongPress(id)),
    ...(isChecked !== undefined && {
      role: 'checkbox',
      'aria-checked': isChecked,
      isSelected: isChecked,
    }),
  };
}
