import {useRef} from 'react';

/** Closes a sheet and runs one action after it has left the screen, so the action may navigate. */
export function useActionAfterClose({onClose, onClosed}) {
  const pendingActionRef = useRef(null);

  function closeWithAction(action) {
    pendingActionRef.current ??= action;
    onClose();
  }

  function handleClosed() {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    action?.();
    onClosed?.();
  }

  return {closeWithAction, handleClosed};
}
