import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const DEFAULT_DURATION_MS = 4000;

/** Shows a snackbar, replacing the current one. `tone` is 'neutral', 'success', 'warning' or 'error'. */
export function showToast({
  message,
  tone = 'neutral',
  actionLabel,
  onAction,
  durationMs = DEFAULT_DURATION_MS,
}) {
  Toast.show({
    type: 'snackbar',
    visibilityTime: durationMs,
    props: {message, tone, actionLabel, onAction},
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  Toast.hide();
}
