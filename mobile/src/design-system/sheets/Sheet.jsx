import {useState} from 'react';
import {SheetModal} from './SheetModal';

/**
 * `onClose` asks the parent to set `isOpen` to false. `onClosed` runs once the sheet has left the
 * screen. `children` are mounted between opening and `onClosed`.
 */
export function Sheet({isOpen, onClosed, ...modalProps}) {
  const [isMounted, setIsMounted] = useState(false);
  // A sheet that is reopened while it closes needs a new modal, since the old one is dismissed.
  const [modalKey, setModalKey] = useState(0);

  if (isOpen && !isMounted) setIsMounted(true);

  function handleClosed() {
    setIsMounted(false);
    setModalKey(key => key + 1);
    onClosed?.();
  }

  return isMounted ? (
    <SheetModal key={modalKey} isOpen={isOpen} onClosed={handleClosed} {...modalProps} />
  ) : null;
}
