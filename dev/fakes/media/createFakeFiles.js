import {getDownloadDirectory, getDownloadPath} from '../../../mobile/src/native/filePaths.js';
import {openMemoryDatabase} from '../storage/openMemoryDatabase.js';
import {createBlobUri, getBlob, revokeBlobUri} from './blobUris.js';
import {fetchBlob} from './fetchBlob.js';

const getPhotoPath = fileName => `photos/${fileName}`;

/** Files are blobs in the backing database, so they last as long as it does. */
export function createFakeFiles({openBackingDatabase = openMemoryDatabase} = {}) {
  const database = openBackingDatabase('files');
  const uriByPath = new Map();
  const clearCountByArea = {public: 0, private: 0};

  async function loadFiles() {
    const blobByPath = await database.getMany(await database.getAllKeys());
    Object.entries(blobByPath).forEach(([path, blob]) => uriByPath.set(path, createBlobUri(blob)));
  }
  const loaded = loadFiles();

  async function writeFile(path, blob) {
    await loaded;
    await database.setMany({[path]: blob});
    uriByPath.set(path, createBlobUri(blob));
    return uriByPath.get(path);
  }

  function writeNamedFile(path, blob) {
    return writeFile(path, new File([blob], path.split('/').at(-1), {type: blob.type}));
  }

  async function removeFiles(isMatch) {
    await loaded;
    const paths = [...uriByPath.keys()].filter(isMatch);
    await database.removeMany(paths);
    for (const path of paths) {
      revokeBlobUri(uriByPath.get(path));
      uriByPath.delete(path);
    }
  }

  return {
    async storePhoto(uri) {
      const fileName = `${crypto.randomUUID()}.jpg`;
      await writeFile(getPhotoPath(fileName), getBlob(uri));
      // The real adapter moves the file, so its source is gone afterwards.
      revokeBlobUri(uri);
      return fileName;
    },
    async hasPhoto(fileName) {
      await loaded;
      return uriByPath.has(getPhotoPath(fileName));
    },
    removePhoto: fileName => removeFiles(path => path === getPhotoPath(fileName)),
    removeTemporaryFile: async uri => revokeBlobUri(uri),
    getPhotoUri: fileName => uriByPath.get(getPhotoPath(fileName)) ?? `blob:missing/${fileName}`,
    createUploadPart: ({uri, name, type}) => new File([getBlob(uri)], name, {type}),

    async downloadFile({url, area, fileName, headers, onProgress}) {
      const path = getDownloadPath({area, fileName});
      const initialClearCount = clearCountByArea[area];
      const blob = await fetchBlob(url, headers);
      if (clearCountByArea[area] !== initialClearCount) {
        throw new Error(`Area "${area}" was cleared during the download`);
      }
      onProgress?.(1);
      return writeNamedFile(path, blob);
    },
    copyToDownloads: async ({uri, area, fileName}) =>
      writeNamedFile(getDownloadPath({area, fileName}), getBlob(uri)),
    async findDownload({area, fileName}) {
      await loaded;
      return uriByPath.get(getDownloadPath({area, fileName})) ?? null;
    },
    async clearDownloads(area) {
      const directory = getDownloadDirectory(area);
      clearCountByArea[area] += 1;
      await removeFiles(path => path.startsWith(`${directory}/`));
    },

    loaded,
    listPaths: () => [...uriByPath.keys()],
  };
}
