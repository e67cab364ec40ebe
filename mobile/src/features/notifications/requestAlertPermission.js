import {selectStoredValue, updateStoredValue} from '../../sync/storedValues';

/** Shows the system's permission prompt once per sign-in, unless alerts are already allowed. */
export function requestAlertPermission() {
  return async (dispatch, getState, {session, adapters: {localNotifications}}) => {
    if (!session || selectStoredValue(getState(), 'user', 'hasRequestedAlertPermission')) return;
    await dispatch(updateStoredValue('user', 'hasRequestedAlertPermission', () => true));
    if ((await localNotifications.getPermissionStatus()) !== 'granted') {
      await localNotifications.requestPermission();
    }
  };
}
