import {describeUploadLimits, getMaxUploadByteCount} from '@sunward/domain';
import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useAdapters} from '../../adapters/AdaptersContext';
import {ApiError} from '../../api/ApiError';
import {uploadCatalogFile} from './uploadCatalogFile';

const UNREADABLE_FILE_MESSAGE = 'This file could not be read. Try another.';

/**
 * Returns the state of one upload at a time: `fileName`, `progress`, `isUploading` and `error`.
 * `pickAndUpload(kind)` resolves with the stored file's path, or with null if it was cancelled or
 * failed. Leaving the screen cancels it.
 */
export function useFileUpload() {
  const dispatch = useDispatch();
  const {documentPicker} = useAdapters();
  const [fileName, setFileName] = useState(null);
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState(null);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function pickAndUpload(kind) {
    abortControllerRef.current = new AbortController();
    const {signal} = abortControllerRef.current;
    setError(null);
    try {
      const file = await documentPicker.pickFile(kind);
      if (!file) return null;
      if (file.size > getMaxUploadByteCount(kind)) {
        setError(`${file.name} is too large. Use ${describeUploadLimits(kind)}.`);
        return null;
      }
      setProgress(0);
      setFileName(file.name);
      return await dispatch(uploadCatalogFile(kind, file, {signal, onProgress: setProgress}));
    } catch (uploadError) {
      const message =
        uploadError instanceof ApiError ? uploadError.message : UNREADABLE_FILE_MESSAGE;
      if (!signal.aborted) setError(message);
      return null;
    } finally {
      setFileName(null);
    }
  }

  const cancel = () => abortControllerRef.current.abort();
  return {fileName, progress, isUploading: fileName !== null, error, pickAndUpload, cancel};
}
