import {useCallback, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useKeyboardHeight} from '../layout/useKeyboardHeight';
import {sizes, spacing} from '../tokens/spacing';
import {Snackbar} from './Snackbar';
import {ReserveHeightContext} from './useToastClearance';

const ANIMATION_DURATION_MS = 180;

export function ToastProvider({children}) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isMotionReduced = useReducedMotion();
  const [reservations, setReservations] = useState([]);

  const reserveHeight = useCallback(height => {
    const reservation = {height};
    setReservations(current => [...current, reservation]);
    return () => setReservations(current => current.filter(other => other !== reservation));
  }, []);

  const barHeight = Math.max(
    insets.bottom + sizes.tabBar,
    ...reservations.map(({height}) => height),
  );

  // The library only moves a hidden toast off screen, where a screen reader could still press it.
  // It also fixes its own offset when a toast appears, and avoids the keyboard only on iOS, so a
  // margin positions the snackbar instead.
  function renderSnackbar(toast) {
    return toast.isVisible ? (
      <Snackbar {...toast.props} marginBottom={keyboardHeight + barHeight + spacing.md} />
    ) : null;
  }

  return (
    <ReserveHeightContext.Provider value={reserveHeight}>
      {children}
      <Toast
        config={{snackbar: renderSnackbar}}
        type="snackbar"
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        animationConfig={{type: 'timing', duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS}}
      />
    </ReserveHeightContext.Provider>
  );
}
