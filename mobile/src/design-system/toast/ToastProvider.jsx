import {useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {Snackbar} from './Snackbar';
import {ToastVisibilityContext} from './ToastVisibilityContext';

// Taller than the tab bar and than a footer with one row of buttons.
const BOTTOM_BAR_CLEARANCE = 84;

// The library only moves a hidden toast off screen, where a screen reader could still press it.
const TOAST_CONFIG = {
  snackbar: ({isVisible, props}) => (isVisible ? <Snackbar {...props} /> : null),
};

export function ToastProvider({children}) {
  const insets = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <ToastVisibilityContext.Provider value={isVisible}>
      {children}
      <Toast
        config={TOAST_CONFIG}
        type="snackbar"
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_BAR_CLEARANCE}
        onShow={() => setIsVisible(true)}
        onHide={() => setIsVisible(false)}
      />
    </ToastVisibilityContext.Provider>
  );
}
