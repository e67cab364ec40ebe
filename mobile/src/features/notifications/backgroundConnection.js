import {selectIsAppActive} from '../../sync/connectionSlice';
import {selectStoredValue, updateStoredValue} from '../../sync/storedValues';
import {queueNotificationTask} from './notificationQueue';

const SERVICE_NOTIFICATION = {
  title: 'Listening for new leads',
  body: 'You can turn this off in Sunward’s settings',
};

export function selectIsBackgroundConnectionOn(state) {
  return selectStoredValue(state, 'device', 'isBackgroundConnectionOn') ?? true;
}

export function saveBackgroundConnection(isOn) {
  return updateStoredValue('device', 'isBackgroundConnectionOn', () => isOn);
}

/** Runs Android's foreground service while it is switched on and alerts are allowed. */
export function reconcileBackgroundConnection() {
  return queueNotificationTask(async (_dispatch, getState, {session, adapters}) => {
    const {environment, localNotifications} = adapters;
    if (!session || environment.platform !== 'android') return;
    const isAllowed = (await localNotifications.getPermissionStatus()) === 'granted';
    if (!isAllowed || !selectIsBackgroundConnectionOn(getState())) {
      await localNotifications.stopForegroundService();
    } else if (selectIsAppActive(getState())) {
      // Android refuses to start the service from the background.
      await localNotifications.startForegroundService(SERVICE_NOTIFICATION);
    }
  });
}
