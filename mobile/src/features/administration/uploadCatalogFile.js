import {CATALOG_UPLOAD_RULES} from '@sunward/domain';
import {buildFileRequest} from '../../api/buildFileRequest';
import {logError} from '../../utils/logError';

// Node.js closes a request that takes longer than this to arrive.
const UPLOAD_TIMEOUT_MS = 300_000;

/** The server does not read HEIC, the format of an iPhone's photos, so the device converts it. */
async function convertImage(imageResizer, file) {
  if (CATALOG_UPLOAD_RULES.image.mimeTypes.includes(file.type)) return file;
  const {uri} = await imageResizer.resizePhoto(file.uri);
  return {uri, name: 'image.jpg', type: 'image/jpeg'};
}

/** Uploads a picked `file` of `kind`, and resolves with its path. `onProgress` receives 0 to 1. */
export function uploadCatalogFile({kind, file}, {signal, onProgress}) {
  return async (_dispatch, _getState, {adapters: {files, imageResizer}, session}) => {
    const uploadedFile = kind === 'image' ? await convertImage(imageResizer, file) : file;
    try {
      const {data} = await session.client.http.request({
        ...buildFileRequest(`/admin/uploads/${kind}`, files.createUploadPart(uploadedFile)),
        timeout: UPLOAD_TIMEOUT_MS,
        signal,
        onUploadProgress: ({progress = 0}) => onProgress(progress),
      });
      return data.path;
    } finally {
      for (const uri of new Set([file.uri, uploadedFile.uri])) {
        await files.removeTemporaryFile(uri).catch(error => logError('remove an upload', error));
      }
    }
  };
}
