import {v4 as createUuid} from 'uuid';
import {launchFailed, launchStarted, sessionClosed} from '../../sync/sessionSlice';
import {openDeviceStorage} from '../../sync/storage/openDeviceStorage';
import {deviceValuesLoaded, selectStoredValue, updateStoredValue} from '../../sync/storedValues';
import {logError} from '../../utils/logError';
import {openSession} from './sessionLifecycle';

/** Returns the random id of this installation of the app. */
export function selectInstallationId(state) {
  return selectStoredValue(state, 'device', 'installationId');
}

/** Loads what the device has stored and opens the stored session, if any. It needs no network. */
export function launchApp() {
  return async (dispatch, getState, services) => {
    dispatch(launchStarted());
    try {
      services.deviceStorage = await openDeviceStorage(services.adapters.keyValueStorage);
      dispatch(deviceValuesLoaded(services.deviceStorage.initialValues));
      if (!selectInstallationId(getState())) {
        // The iOS keychain outlives an uninstall, so a new installation starts by clearing it.
        await services.credentials.removeSession();
        await dispatch(updateStoredValue('device', 'installationId', () => createUuid()));
      }
      const storedSession = await services.credentials.readSession();
      await dispatch(storedSession ? openSession(storedSession) : sessionClosed());
    } catch (error) {
      logError('launch', error);
      dispatch(launchFailed());
    }
  };
}
