import {useCallback, useContext, useEffect, useLayoutEffect, useRef} from 'react';
import {BackHandler, Keyboard} from 'react-native';
import {SetSheetCountContext} from './sheetContexts';

/** Drives one presentation of a `BottomSheetModal`, from mount to `onClosed`. */
export function useSheetLifecycle({isOpen, isDismissible, onClose, onClosed}) {
  const setSheetCount = useContext(SetSheetCountContext);
  const modalRef = useRef(null);
  const statusRef = useRef('opening');

  // The library keeps the callbacks of the render that started an animation.
  const propsRef = useRef(null);
  useLayoutEffect(() => {
    propsRef.current = {isDismissible, onClose, onClosed};
  });

  const handleChange = useCallback(index => {
    if (index >= 0 && statusRef.current === 'opening') statusRef.current = 'open';
  }, []);

  const handleDismiss = useCallback(() => {
    const status = statusRef.current;
    if (status === 'closed') return;

    statusRef.current = 'closed';
    const isClosedByGesture = status !== 'closing';
    if (isClosedByGesture) propsRef.current.onClose();
    propsRef.current.onClosed();
  }, []);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    setSheetCount(count => count + 1);

    return () => {
      // Without a dismissal, the library leaves a sheet that has not yet animated in its portal.
      if (statusRef.current === 'opening') modal.dismiss();
      setSheetCount(count => count - 1);
    };
  }, [setSheetCount]);

  useEffect(() => {
    const status = statusRef.current;
    if (isOpen || status === 'closing' || status === 'closed') return;

    statusRef.current = 'closing';
    Keyboard.dismiss();
    modalRef.current.dismiss();
    // The library never reports the dismissal of a sheet that has no layout yet.
    if (status === 'opening') handleDismiss();
  }, [isOpen, handleDismiss]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (propsRef.current.isDismissible) propsRef.current.onClose();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return {modalRef, handleChange, handleDismiss};
}
