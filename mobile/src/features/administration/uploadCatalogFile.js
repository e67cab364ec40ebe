import {CATALOG_UPLOAD_RULES} from '@sunward/domain';
import {logError} from '../../utils/logError';
import {uploadPickedFile} from '../media/uploadPickedFile';

/** The server does not read HEIC, the format of an iPhone's photos, so the device converts it. */
async function convertImage(imageResizer, file) {
  if (CATALOG_UPLOAD_RULES.image.mimeTypes.includes(file.type)) return file;
  const {uri} = await imageResizer.resizePhoto(file.uri);
  return {uri, name: 'image.jpg', type: 'image/jpeg'};
}

/** Uploads a picked `file` of `kind`, and resolves with its path. */
export function uploadCatalogFile({kind, file}, uploadOptions) {
  return async (dispatch, _getState, {adapters: {files, imageResizer}}) => {
    const uploadedFile = kind === 'image' ? await convertImage(imageResizer, file) : file;
    try {
      const url = `/admin/uploads/${kind}`;
      const {path} = await dispatch(uploadPickedFile({url, file: uploadedFile}, uploadOptions));
      return path;
    } finally {
      for (const uri of new Set([file.uri, uploadedFile.uri])) {
        await files.removeTemporaryFile(uri).catch(error => logError('remove an upload', error));
      }
    }
  };
}
