import {buildFileRequest} from '../../api/buildFileRequest';
import {importApi} from './api';

// Covers sending 20 MB on a slow link, and the server's reading of it.
const IMPORT_TIMEOUT_MS = 300_000;

function uploadFile(url, file, fields, {signal, onProgress}) {
  return async (_dispatch, _getState, {adapters: {files}, session}) => {
    const {data} = await session.client.http.request({
      ...buildFileRequest(url, files.createUploadPart(file), fields),
      timeout: IMPORT_TIMEOUT_MS,
      signal,
      onUploadProgress: ({progress = 0}) => onProgress(progress),
    });
    return data;
  };
}

/** Resolves with how the server reads `file`. Without `columnMapping`, it suggests one. */
export function previewImport({file, columnMapping}, uploadOptions) {
  const fields = columnMapping ? {columnMapping: JSON.stringify(columnMapping)} : {};
  return uploadFile('/lead-imports/preview', file, fields, uploadOptions);
}

/** Resolves with the running job. */
export function startImport({file, columnMapping, ownerId}, uploadOptions) {
  return async dispatch => {
    // A phone percent-encodes the name of a multipart file, so the name is also a field.
    const fields = {fileName: file.name, ownerId, columnMapping: JSON.stringify(columnMapping)};
    const job = await dispatch(uploadFile('/lead-imports', file, fields, uploadOptions));
    dispatch(importApi.util.invalidateTags(['LeadImports']));
    return job;
  };
}
