import {buildFileRequest} from '../../api/buildFileRequest';

// Node.js closes a request that takes longer than this to arrive.
const UPLOAD_TIMEOUT_MS = 300_000;

/** Posts `file` and `fields` to `url`, and resolves with the response body. See `useUpload`. */
export function uploadPickedFile({url, file, fields}, {signal, onProgress}) {
  return async (_dispatch, _getState, {adapters: {files}, session}) => {
    const {data} = await session.client.http.request({
      ...buildFileRequest(url, files.createUploadPart(file), fields),
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
      onUploadProgress: ({progress = 0}) => onProgress(progress),
    });
    return data;
  };
}
