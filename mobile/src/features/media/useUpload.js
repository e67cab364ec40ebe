import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {ApiError} from '../../api/ApiError';

export const UNREADABLE_FILE_MESSAGE = 'This file could not be opened. Choose it again.';

/**
 * Returns the `progress` (null when idle) and `error` of one upload at a time. `sendFile(createThunk,
 * input)` dispatches `createThunk(input, {signal, onProgress})`, and resolves with its result or with
 * null on failure. Leaving the screen cancels it.
 */
export function useUpload() {
  const dispatch = useDispatch();
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function sendFile(createThunk, input) {
    abortControllerRef.current = new AbortController();
    const {signal} = abortControllerRef.current;
    // The HTTP client can report progress after its request has ended.
    const onProgress = ratio => setProgress(current => (current === null ? null : ratio));
    setError(null);
    setProgress(0);
    try {
      return await dispatch(createThunk(input, {signal, onProgress}));
    } catch (uploadError) {
      const message =
        uploadError instanceof ApiError ? uploadError.message : UNREADABLE_FILE_MESSAGE;
      if (!signal.aborted) setError(message);
      return null;
    } finally {
      setProgress(null);
    }
  }

  const cancelUpload = () => abortControllerRef.current?.abort();
  return {
    progress,
    isUploading: progress !== null,
    error,
    setError,
    sendFile,
    cancel: cancelUpload,
  };
}
