import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {createForegroundService} from './createForegroundService';
import {listenForPresses} from './listenForPresses';
import {
  ALERT_CHANNEL,
  IOS_CALL_CATEGORY,
  REMINDER_CHANNEL,
  fromNotifeeNotification,
  toNotifeeNotification,
} from './notifeeFormat';

function toPermissionStatus({authorizationStatus}) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Android also lets the user turn off the alerts' channel alone. */
async function getPermissionStatus() {
  if (await notifee.isChannelBlocked(ALERT_CHANNEL.id)) return 'denied';
  return toPermissionStatus(await notifee.getNotificationSettings());
}

/** Both calls are idempotent. */
async function registerChannel(channel) {
  if (Platform.OS === 'android') await notifee.createChannel(channel);
  else await notifee.setNotificationCategories([IOS_CALL_CATEGORY]);
}

async function canScheduleExactAlarms() {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export function createLocalNotifications() {
  return {
    ...createForegroundService(),
    onPress: listenForPresses(),

    getPermissionStatus,
    requestPermission: async () => toPermissionStatus(await notifee.requestPermission()),
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    canScheduleExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async display(notification) {
      await registerChannel(ALERT_CHANNEL);
      await notifee.displayNotification(toNotifeeNotification(notification, ALERT_CHANNEL));
    },

    async schedule(notification) {
      await registerChannel(REMINDER_CHANNEL);
      // Android drops an exact alarm that the user has not allowed.
      const alarmType = (await canScheduleExactAlarms())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      // Notifee throws for a past time.
      if (notification.timestamp <= Date.now()) return false;

      await notifee.createTriggerNotification(
        toNotifeeNotification(notification, REMINDER_CHANNEL),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.timestamp,
          alarmManager: {type: alarmType},
        },
      );
      return true;
    },

    async listScheduled() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.map(({notification}) => fromNotifeeNotification(notification));
    },

    async listDelivered() {
      const deliveries = await notifee.getDisplayedNotifications();
      // The foreground service's notification and Android's group summary map to null.
      return deliveries
        .map(({notification}) => fromNotifeeNotification(notification))
        .filter(Boolean);
    },

    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
  };
}
