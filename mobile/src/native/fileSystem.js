import BlobUtil from 'react-native-blob-util';

/** Creates the directory and its parents unless it exists. */
export async function ensureDirectory(path) {
  try {
    await BlobUtil.fs.mkdir(path);
  } catch (error) {
    if (!(await BlobUtil.fs.isDir(path))) throw error;
  }
}

/** Removes a file or a directory tree unless it is absent. */
export async function removeIfPresent(path) {
  if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
}
