import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useAdapters} from '../../adapters/AdaptersContext';
import {selectIsAppActive} from '../../sync/connectionSlice';
import {logError} from '../../utils/logError';

async function readStatus(camera) {
  return (await camera.hasCamera()) ? camera.getPermissionStatus() : 'unavailable';
}

function reportUnavailable(error) {
  logError('access the camera', error);
  return 'unavailable';
}

/** Returns `{status, requestAccess}`. `status` is 'checking', 'unavailable' or a permission status. */
export function useCameraAccess() {
  const {camera} = useAdapters();
  const isAppActive = useSelector(selectIsAppActive);
  const [status, setStatus] = useState('checking');

  // The user may have changed the permission in the system's settings.
  useEffect(() => {
    if (isAppActive) readStatus(camera).catch(reportUnavailable).then(setStatus);
  }, [camera, isAppActive]);

  async function requestAccess() {
    setStatus(await camera.requestPermission().catch(reportUnavailable));
  }

  return {status, requestAccess};
}
