const STORAGE_FAILURE_MESSAGE =
  'Could not save on this device. Free up some storage and try again.';

/** Returns what to tell the user about a failed save: a request's message, or a storage failure. */
export function getErrorMessage(error) {
  return 'isTransient' in error ? error.message : STORAGE_FAILURE_MESSAGE;
}
