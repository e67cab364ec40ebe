import {describeUploadLimits, getMaxUploadByteCount} from '@sunward/domain';
import {useState} from 'react';
import {useAdapters} from '../../adapters/AdaptersContext';
import {UNREADABLE_FILE_MESSAGE, useUpload} from '../media/useUpload';
import {uploadCatalogFile} from './uploadCatalogFile';

/**
 * Returns a `useUpload` upload with its `fileName` and `pickAndUpload(kind)`, which resolves with
 * the stored file's path, or with null if it was cancelled or failed.
 */
export function useFileUpload() {
  const {documentPicker} = useAdapters();
  const upload = useUpload();
  const [fileName, setFileName] = useState(null);

  async function pickAndUpload(kind) {
    upload.setError(null);
    const file = await documentPicker
      .pickFile(kind)
      .catch(() => upload.setError(UNREADABLE_FILE_MESSAGE));
    if (!file) return null;
    if (file.size > getMaxUploadByteCount(kind)) {
      upload.setError(`${file.name} is too large. Use ${describeUploadLimits(kind)}.`);
      return null;
    }
    setFileName(file.name);
    return upload.sendFile(uploadCatalogFile, {kind, file});
  }

  return {...upload, fileName, pickAndUpload};
}
