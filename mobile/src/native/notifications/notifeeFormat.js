import {AndroidImportance} from '@notifee/react-native';
import {Platform} from 'react-native';
import {v4 as createUuid} from 'uuid';

export const CALL_ACTION_ID = 'call';

export const ALERT_CHANNEL = {
  id: 'alerts',
  name: 'Leads and deals',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
export const REMINDER_CHANNEL = {...ALERT_CHANNEL, id: 'reminders', name: 'Follow-up reminders'};

// An action can open the dialer only after it has brought the app to the foreground.
export const IOS_CALL_CATEGORY = {
  id: 'callable',
  actions: [{id: CALL_ACTION_ID, title: 'Call', foreground: true}],
};
const ANDROID_CALL_ACTION = {
  title: 'Call',
  pressAction: {id: CALL_ACTION_ID, launchActivity: 'default'},
};

export const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: '#2443C4',
  // Displaying an id again replaces its notification without a second sound.
  onlyAlertOnce: true,
  pressAction: {id: 'default', launchActivity: 'default'},
};

/** Android renders titles and bodies as HTML. */
function escapeForPlatform(text) {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

export function toNotifeeNotification(notification, channel) {
  const {id, title, body, hasCallAction} = notification;

  return {
    id,
    title: escapeForPlatform(title),
    body: escapeForPlatform(body ?? ''),
    // Notifee rejects null and boolean data values, so the input travels as one JSON string.
    // A caller may reuse an id; deliveryId tells its deliveries apart.
    data: {json: JSON.stringify(notification), deliveryId: createUuid()},
    android: {
      ...ANDROID_DEFAULTS,
      channelId: channel.id,
      showTimestamp: true,
      ...(hasCallAction && {actions: [ANDROID_CALL_ACTION]}),
    },
    ios: {sound: 'default', ...(hasCallAction && {categoryId: IOS_CALL_CATEGORY.id})},
  };
}

/** Returns the input of toNotifeeNotification, or null for any other notification. */
export function fromNotifeeNotification(notifeeNotification) {
  const json = notifeeNotification?.data?.json;
  return json ? JSON.parse(json) : null;
}
