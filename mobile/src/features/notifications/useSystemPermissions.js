import {useCallback, useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useAdapters} from '../../adapters/AdaptersContext';
import {selectIsAppActive} from '../../sync/connectionSlice';
import {logError} from '../../utils/logError';

// Until the system has answered, no warning shows.
const INITIAL_PERMISSIONS = {status: 'granted', canScheduleExactAlarms: true};

/**
 * Returns `{status, canScheduleExactAlarms, refreshPermissions}`. They are read again when the app
 * returns to the foreground, since the user changes them in the system's settings.
 */
export function useSystemPermissions() {
  const {localNotifications} = useAdapters();
  const isAppActive = useSelector(selectIsAppActive);
  const [permissions, setPermissions] = useState(INITIAL_PERMISSIONS);

  const refreshPermissions = useCallback(async () => {
    setPermissions({
      status: await localNotifications.getPermissionStatus(),
      canScheduleExactAlarms: await localNotifications.canScheduleExactAlarms(),
    });
  }, [localNotifications]);

  useEffect(() => {
    if (!isAppActive) return;
    refreshPermissions().catch(error => logError('read the notification permissions', error));
  }, [isAppActive, refreshPermissions]);

  return {...permissions, refreshPermissions};
}
