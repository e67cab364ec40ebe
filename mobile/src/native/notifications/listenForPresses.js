import notifee, {EventType} from '@notifee/react-native';
import {logError} from '../../utils/logError';
import {createPressBuffer} from './createPressBuffer';
import {CALL_ACTION_ID, fromNotifeeNotification} from './notifeeFormat';

/**
 * Returns `subscribe(listener)`. Notifee reports a press as a foreground event, a background
 * event or the initial notification, and a cold start reports the same press twice.
 */
export function listenForPresses() {
  const pressBuffer = createPressBuffer();
  const pressedDeliveryIds = new Set();

  async function handlePress({notification: notifeeNotification, pressAction}) {
    const notification = fromNotifeeNotification(notifeeNotification);
    if (!notification || pressedDeliveryIds.has(notifeeNotification.data.deliveryId)) return;
    pressedDeliveryIds.add(notifeeNotification.data.deliveryId);

    const action = pressAction?.id === CALL_ACTION_ID ? 'call' : 'open';
    pressBuffer.emit({id: notification.id, action, data: notification.data});
    // Android can leave a notification on screen after a press on its action.
    await notifee.cancelDisplayedNotification(notification.id);
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) await handlePress(detail);
  }

  async function readInitialPress() {
    const initialPress = await notifee.getInitialNotification();
    if (initialPress) await handlePress(initialPress);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function subscribeToPresses(listener) {
    // Android reads the initial notification from the activity, which a headless start lacks.
    readInitialPress().catch(error => logError('read the initial notification', error));
    return pressBuffer.subscribe(listener);
  };
}
