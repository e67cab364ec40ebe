import {logError} from '../utils/logError';

/** Removes the stored photo `fileName`. A failure only leaves a file behind, so it never rejects. */
export function discardPhoto(files, fileName) {
  return files.removePhoto(fileName).catch(error => logError('remove a photo', error));
}
