import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsOffline} from '../../sync/connectionSlice';
import {loadMediaFile} from './mediaRequests';

/**
 * Returns `{uri, error, retry}` for the file at `path`; both values are null while it loads.
 * A file that has loaded once is available offline; a private one until sign-out.
 * The options are those of `loadMediaFile`; keep `onProgress` stable.
 */
export function useMediaFile(path, {area, fileName, onProgress, shouldReplace} = {}) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState(null);

  // `isOffline` is a dependency so that a failed download repeats when the connection returns.
  useEffect(() => {
    if (!path) return undefined;
    let isCurrent = true;
    dispatch(loadMediaFile(path, {area, fileName, onProgress, shouldReplace})).then(
      uri => isCurrent && setResult({path, uri}),
      error => isCurrent && setResult({path, error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [area, dispatch, fileName, isOffline, onProgress, path, retryCount, shouldReplace]);

  function retryDownload() {
    setResult(null);
    setRetryCount(count => count + 1);
  }

  const {uri = null, error = null} = result && result.path === path ? result : {};
  return {uri, error, retry: retryDownload};
}
