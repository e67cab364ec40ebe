import {createPressBuffer} from '../../../mobile/src/native/notifications/createPressBuffer.js';
import {createObservableValue} from '../createObservableValue.js';
import {createFakePermission} from './createFakePermission.js';

const MAX_SCHEDULED_COUNT = 50;

/** A scheduled notification appears only through `deliverScheduled(id)`: no timer runs. */
export function createFakeLocalNotifications() {
  const permission = createFakePermission();
  const pressBuffer = createPressBuffer();
  const displayed = createObservableValue([]);
  const scheduledById = new Map();
  let canScheduleExactAlarms = true;
  let isForegroundServiceRunning = false;
  let activateApp = null;

  const listDisplayedExcept = id => displayed.getValue().filter(other => other.id !== id);

  async function displayNotification(notification) {
    if ((await permission.getPermissionStatus()) !== 'granted') return;
    displayed.setValue([...listDisplayedExcept(notification.id), notification]);
  }

  function emitPress(press) {
    pressBuffer.emit(press);
    activateApp?.();
  }

  return {
    ...permission,
    // Opening a settings screen stands for the user allowing the permission there.
    openSettings: async () => permission.setPermissionStatus('granted'),
    canScheduleExactAlarms: async () => canScheduleExactAlarms,
    async openExactAlarmSettings() {
      canScheduleExactAlarms = true;
    },

    display: displayNotification,
    async schedule(notification) {
      if (notification.timestamp <= Date.now()) return false;
      if (!scheduledById.has(notification.id) && scheduledById.size >= MAX_SCHEDULED_COUNT) {
        throw new RangeError(`At most ${MAX_SCHEDULED_COUNT} notifications can be scheduled`);
      }
      scheduledById.set(notification.id, notification);
      return true;
    },
    listScheduled: async () => [...scheduledById.values()],
    listDelivered: async () => displayed.getValue(),
    async cancel(id) {
      scheduledById.delete(id);
      displayed.setValue(listDisplayedExcept(id));
    },
    async cancelAll() {
      scheduledById.clear();
      displayed.setValue([]);
    },
    onPress: pressBuffer.subscribe,
    async startForegroundService() {
      isForegroundServiceRunning = true;
    },
    async stopForegroundService() {
      isForegroundServiceRunning = false;
    },

    emitPress,
    setActivationHandler(handler) {
      activateApp = handler;
    },
    listDisplayed: displayed.getValue,
    subscribe: displayed.subscribe,
    press(id, action = 'open') {
      const notification = displayed.getValue().find(candidate => candidate.id === id);
      if (!notification) throw new Error(`No notification with id "${id}" is displayed`);
      displayed.setValue(listDisplayedExcept(id));
      emitPress({id, action, data: notification.data});
    },
    async deliverScheduled(id) {
      const notification = scheduledById.get(id);
      if (!notification) throw new Error(`No notification with id "${id}" is scheduled`);
      scheduledById.delete(id);
      await displayNotification(notification);
    },
    setCanScheduleExactAlarms(isAllowed) {
      canScheduleExactAlarms = isAllowed;
    },
    isForegroundServiceRunning: () => isForegroundServiceRunning,
  };
}
