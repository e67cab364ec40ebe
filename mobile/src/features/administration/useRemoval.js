import {useState} from 'react';
import {useRequestAction} from './useRequestAction';

/** Returns `requestRemoval({id, name})` for a delete `mutation`, and the props of its confirmation. */
export function useRemoval(mutation, message) {
  const [removeItem] = useRequestAction(mutation);
  const [item, setItem] = useState(null);
  const [isOpen, setIsOpen] = useState(false);

  function requestRemoval(requestedItem) {
    setItem(requestedItem);
    setIsOpen(true);
  }

  return {
    requestRemoval,
    confirmationProps: {
      isOpen,
      title: `Remove ${item?.name}?`,
      message,
      confirmLabel: 'Remove',
      isDestructive: true,
      onConfirm: () => removeItem(item.id, `${item.name} removed`),
      onClose: () => setIsOpen(false),
    },
  };
}
