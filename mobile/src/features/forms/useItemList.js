import {useState} from 'react';
import {useController} from 'react-hook-form';
import {isSameValue} from '../../utils/getChangedFields';

/**
 * Edits the array `name` of a form one item at a time. `editItem(item, index)` opens the
 * `ItemSheet` that takes `sheetProps`; without an `index`, saving appends the item.
 */
export function useItemList({control, name}) {
  const {field, fieldState} = useController({control, name});
  const [selection, setSelection] = useState(null);
  const [isOpen, setIsOpen] = useState(false);
  const items = field.value;
  const isNewItem = selection?.index === undefined;
  // A sync can replace the list under an open sheet. The edit must then not hit a different item.
  const isSelectedItem = (item, index) =>
    index === selection.index && isSameValue(item, selection.item);

  function editItem(item, index) {
    setSelection({item, index});
    setIsOpen(true);
  }

  // The sheet stays pressable while it closes, and a second press must change nothing.
  function changeItems(nextItems) {
    if (isOpen) field.onChange(nextItems);
  }

  function saveItem(savedItem) {
    changeItems(
      items.some(isSelectedItem)
        ? items.map((item, index) => (isSelectedItem(item, index) ? savedItem : item))
        : [...items, savedItem],
    );
  }

  function removeItem() {
    changeItems(items.filter((item, index) => !isSelectedItem(item, index)));
  }

  return {
    items,
    error: fieldState.error?.message,
    selectedItem: selection?.item,
    isNewItem,
    editItem,
    sheetProps: {
      isOpen,
      onSave: saveItem,
      onRemove: isNewItem ? undefined : removeItem,
      onClose: () => setIsOpen(false),
    },
  };
}
