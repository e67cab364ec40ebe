import BlobUtil from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';
import {createDownloads} from './createDownloads';
import {sanitizeFileName, toFilePath, toFileUri} from './filePaths';
import {ensureDirectory, removeIfPresent} from './fileSystem';

// iOS moves the app's container on update, so callers keep a file name and never a path.
const getPhotoDirectory = () => `${BlobUtil.fs.dirs.DocumentDir}/photos`;
const getPhotoPath = fileName => `${getPhotoDirectory()}/${sanitizeFileName(fileName)}`;

export function createFiles() {
  return {
    ...createDownloads(),

    async storePhoto(uri) {
      const fileName = `${createUuid()}.jpg`;
      await ensureDirectory(getPhotoDirectory());
      await BlobUtil.fs.mv(toFilePath(uri), getPhotoPath(fileName));
      return fileName;
    },

    hasPhoto: fileName => BlobUtil.fs.exists(getPhotoPath(fileName)),

    async removePhoto(fileName) {
      await removeIfPresent(getPhotoPath(fileName));
    },

    async removeTemporaryFile(uri) {
      await removeIfPresent(toFilePath(uri));
    },

    getPhotoUri: fileName => toFileUri(getPhotoPath(fileName)),

    createUploadPart: ({uri, name, type}) => ({uri, name, type}),
  };
}
