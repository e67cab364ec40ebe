import BlobUtil from 'react-native-blob-util';
import {createFiles} from './createFiles';

const mockContentByPath = new Map();

// Like the library on iOS, mkdir and mv reject when their target exists.
jest.mock('react-native-blob-util', () => {
  const listPaths = path =>
    [...mockContentByPath.keys()].filter(key => key === path || key.startsWith(`${path}/`));

  return {
    config: jest.fn(),
    fs: {
      dirs: {CacheDir: '/cache', DocumentDir: '/documents'},
      exists: async path => listPaths(path).length > 0,
      isDir: async path => listPaths(path).length > 0,
      unlink: async path => listPaths(path).forEach(key => mockContentByPath.delete(key)),
      async mkdir(path) {
        if (listPaths(path).length > 0) throw new Error('EEXIST');
      },
      cp: async (source, target) => mockContentByPath.set(target, mockContentByPath.get(source)),
      async mv(source, target) {
        if (mockContentByPath.has(target)) throw new Error('EEXIST');
        mockContentByPath.set(target, mockContentByPath.get(source));
        mockContentByPath.delete(source);
      },
    },
  };
});
jest.mock('uuid', () => ({v4: () => 'uuid'}));

beforeEach(() => mockContentByPath.clear());

const DOWNLOAD = {url: 'https://crm.example.com/media/1', area: 'private', fileName: 'guide.pdf'};
const getDiskContent = () => Object.fromEntries(mockContentByPath);

function mockResponse({status = 200, body = 'new', beforeResponse} = {}) {
  const fetch = jest.fn();
  BlobUtil.config.mockImplementation(({path}) => ({
    fetch: fetch.mockReturnValue({
      async progress(handleProgress) {
        await beforeResponse?.();
        handleProgress('50', '200');
        mockContentByPath.set(path, body);
        return {info: () => ({status})};
      },
    }),
  }));
  return fetch;
}

test('moves a photo to the documents directory and returns its file name', async () => {
  mockContentByPath.set('/tmp/my card.jpg', 'photo');

  expect(await createFiles().storePhoto('file:///tmp/my%20card.jpg')).toBe('uuid.jpg');
  expect(getDiskContent()).toEqual({'/documents/photos/uuid.jpg': 'photo'});
});

test('resolves a photo file name against the documents directory', () => {
  expect(createFiles().getPhotoUri('card.jpg')).toBe('file:///documents/photos/card.jpg');
});

test.each([
  ['card.jpg', true],
  ['roof.jpg', false],
])('reports the presence of photo %s as %s', async (fileName, expected) => {
  mockContentByPath.set('/documents/photos/card.jpg', 'card');

  expect(await createFiles().hasPhoto(fileName)).toBe(expected);
});

test('removes only the named photo', async () => {
  mockContentByPath
    .set('/documents/photos/card.jpg', 'card')
    .set('/documents/photos/roof.jpg', 'roof');

  await createFiles().removePhoto('card.jpg');

  expect(getDiskContent()).toEqual({'/documents/photos/roof.jpg': 'roof'});
});

test('replaces an earlier download and leaves no temporary file', async () => {
  mockContentByPath.set('/cache/downloads/private/guide.pdf', 'old');
  mockResponse();

  expect(await createFiles().downloadFile(DOWNLOAD)).toBe(
    'file:///cache/downloads/private/guide.pdf',
  );
  expect(getDiskContent()).toEqual({'/cache/downloads/private/guide.pdf': 'new'});
});

test('rejects with the status and keeps the earlier download on a 404', async () => {
  mockContentByPath.set('/cache/downloads/private/guide.pdf', 'old');
  mockResponse({status: 404, body: 'Not found'});

  await expect(createFiles().downloadFile(DOWNLOAD)).rejects.toMatchObject({status: 404});
  expect(getDiskContent()).toEqual({'/cache/downloads/private/guide.pdf': 'old'});
});

test('follows no redirect when it sends a token', async () => {
  const fetch = mockResponse();

  await createFiles().downloadFile({...DOWNLOAD, headers: {Authorization: 'Bearer token'}});

  expect(fetch).toHaveBeenCalledWith('GET', DOWNLOAD.url, {Authorization: 'Bearer token'});
  expect(BlobUtil.config.mock.lastCall[0].followRedirect).toBe(false);
});

test('reports progress as a ratio', async () => {
  const onProgress = jest.fn();
  mockResponse();

  await createFiles().downloadFile({...DOWNLOAD, onProgress});

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('keeps a file name with separators inside its area', async () => {
  mockResponse();

  const uri = await createFiles().downloadFile({...DOWNLOAD, fileName: '../Café 1/2.pdf'});

  expect(uri).toBe('file:///cache/downloads/private/__Caf%C3%A9%201_2.pdf');
});

test('copies a local file into the downloads', async () => {
  mockContentByPath.set('/documents/photos/card.jpg', 'card');
  const uri = 'file:///documents/photos/card.jpg';

  await createFiles().copyToDownloads({uri, area: 'private', fileName: '1.jpg'});

  expect(getDiskContent()).toEqual({
    '/documents/photos/card.jpg': 'card',
    '/cache/downloads/private/1.jpg': 'card',
  });
});

test('finds a download only in its own area', async () => {
  mockContentByPath.set('/cache/downloads/private/guide.pdf', 'old');
  const files = createFiles();

  expect(await files.findDownload(DOWNLOAD)).toBe('file:///cache/downloads/private/guide.pdf');
  expect(await files.findDownload({...DOWNLOAD, area: 'public'})).toBeNull();
});

test('clears one area and keeps the other', async () => {
  mockContentByPath.set('/cache/downloads/private/prices.pdf', 'prices');
  mockContentByPath.set('/cache/downloads/public/guide.pdf', 'guide');

  await createFiles().clearDownloads('private');

  expect(getDiskContent()).toEqual({'/cache/downloads/public/guide.pdf': 'guide'});
});

test('discards a download that finishes after its area is cleared', async () => {
  const files = createFiles();
  mockResponse({beforeResponse: () => files.clearDownloads('private')});

  await expect(files.downloadFile(DOWNLOAD)).rejects.toThrow('cleared during the download');
  expect(getDiskContent()).toEqual({});
});

test('rejects an unknown area', async () => {
  await expect(createFiles().clearDownloads('..')).rejects.toThrow('received ".."');
});
