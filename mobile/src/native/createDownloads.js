import BlobUtil from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';
import {DownloadError} from './DownloadError';
import {getDownloadDirectory, getDownloadPath, toFilePath, toFileUri} from './filePaths';
import {ensureDirectory, removeIfPresent} from './fileSystem';

const TIMEOUT_MS = 30_000;

// The cache directory is excluded from backups, and Android can share a file only from there.
const resolveCachePath = relativePath => `${BlobUtil.fs.dirs.CacheDir}/${relativePath}`;

async function fetchToFile({url, headers, path, onProgress}) {
  // A redirect could carry the token to another host.
  const options = {path, timeout: TIMEOUT_MS, followRedirect: !headers.Authorization};
  const response = await BlobUtil.config(options)
    .fetch('GET', url, headers)
    .progress((receivedByteCount, totalByteCount) => {
      if (totalByteCount > 0) onProgress?.(receivedByteCount / totalByteCount);
    });

  // The library resolves for every status and writes the error body to the file.
  const {status} = response.info();
  if (status < 200 || status > 299) throw new DownloadError(status);
}

export function createDownloads() {
  const clearCountByArea = {public: 0, private: 0};

  /** Replaces the download with the file that `writeFile(temporaryPath)` creates. Returns its URI. */
  async function storeDownload({area, fileName}, writeFile) {
    const directory = resolveCachePath(getDownloadDirectory(area));
    const path = resolveCachePath(getDownloadPath({area, fileName}));
    const temporaryPath = `${directory}/.${createUuid()}`;
    const initialClearCount = clearCountByArea[area];

    await ensureDirectory(directory);
    try {
      await writeFile(temporaryPath);
      if (clearCountByArea[area] !== initialClearCount) {
        throw new Error(`Area "${area}" was cleared during the download`);
      }
      // mv does not overwrite on iOS.
      await removeIfPresent(path);
      await BlobUtil.fs.mv(temporaryPath, path);
    } finally {
      await removeIfPresent(temporaryPath);
    }
    return toFileUri(path);
  }

  return {
    downloadFile: ({url, area, fileName, headers = {}, onProgress}) =>
      storeDownload({area, fileName}, path => fetchToFile({url, headers, path, onProgress})),

    copyToDownloads: ({uri, area, fileName}) =>
      storeDownload({area, fileName}, path => BlobUtil.fs.cp(toFilePath(uri), path)),

    async findDownload({area, fileName}) {
      const path = resolveCachePath(getDownloadPath({area, fileName}));
      return (await BlobUtil.fs.exists(path)) ? toFileUri(path) : null;
    },

    async clearDownloads(area) {
      const directory = resolveCachePath(getDownloadDirectory(area));
      clearCountByArea[area] += 1;
      await removeIfPresent(directory);
    },
  };
}
