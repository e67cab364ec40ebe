import {isMediaPath} from '@sunward/domain';
import {selectIsConnected} from '../../sync/connectionSlice';
import {logError} from '../../utils/logError';
import {loadMediaFile} from '../media/mediaRequests';

/**
 * Downloads the device's copy of the PDF at `url` again, for its next opening, if another host
 * serves it. A file on our server never changes at its path. It never rejects.
 */
export function refreshStoredPdf(url, {area, fileName}) {
  return async (dispatch, getState, {adapters: {files}}) => {
    if (isMediaPath(url) || !selectIsConnected(getState())) return;
    try {
      if (await files.findDownload({area, fileName})) {
        await dispatch(loadMediaFile(url, {area, fileName, shouldReplace: true}));
      }
    } catch (error) {
      logError('refresh a stored PDF', error);
    }
  };
}
