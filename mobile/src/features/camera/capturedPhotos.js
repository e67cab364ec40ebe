import {discardPhoto} from '../../sync/discardPhoto';
import {selectUploads} from '../../sync/outboxSlice';
import {selectStoredValue, updateStoredValue} from '../../sync/storedValues';
import {selectDraftPhotoNames} from '../forms/formDrafts';

// The names of the photos taken since launch, in case the app ends before they are saved or removed.
// The list is per user, so it never names a photo in another user's upload queue.
const VALUE_NAME = 'capturedPhotos';

export function recordCapturedPhoto(fileName) {
  return updateStoredValue('user', VALUE_NAME, (fileNames = []) => [...fileNames, fileName]);
}

/** Removes the photos of an earlier launch that are neither in the upload queue nor in a draft. */
export function removeAbandonedPhotos() {
  return async (dispatch, getState, {adapters}) => {
    const draftNames = selectDraftPhotoNames(getState());
    const capturedNames = (selectStoredValue(getState(), 'user', VALUE_NAME) ?? []).filter(
      fileName => !draftNames.includes(fileName),
    );
    if (capturedNames.length === 0) return;
    const queuedNames = selectUploads(getState()).map(upload => upload.fileName);
    const abandonedNames = capturedNames.filter(fileName => !queuedNames.includes(fileName));
    await Promise.all(abandonedNames.map(fileName => discardPhoto(adapters.files, fileName)));
    await dispatch(
      updateStoredValue('user', VALUE_NAME, (fileNames = []) =>
        fileNames.filter(fileName => !capturedNames.includes(fileName)),
      ),
    );
  };
}
