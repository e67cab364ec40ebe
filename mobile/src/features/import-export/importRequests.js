import {uploadPickedFile} from '../media/uploadPickedFile';
import {importApi} from './api';

/** Resolves with how the server reads `file`. Without `columnMapping`, it suggests one. */
export function previewImport({file, columnMapping}, uploadOptions) {
  const fields = columnMapping ? {columnMapping: JSON.stringify(columnMapping)} : {};
  return uploadPickedFile({url: '/lead-imports/preview', file, fields}, uploadOptions);
}

/** Resolves with the running job. */
export function startImport({file, columnMapping, ownerId}, uploadOptions) {
  return async dispatch => {
    // A phone percent-encodes the name of a multipart file, so the name is also a field.
    const fields = {fileName: file.name, ownerId, columnMapping: JSON.stringify(columnMapping)};
    const job = await dispatch(
      uploadPickedFile({url: '/lead-imports', file, fields}, uploadOptions),
    );
    dispatch(importApi.util.invalidateTags(['LeadImports']));
    return job;
  };
}
