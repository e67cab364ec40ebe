import {waitFor} from '@testing-library/react-native';
import {buildLead} from '../../test/builders';
import {startTestRuntime} from '../../test/startTestRuntime';
import {storeTestPhoto} from '../../test/storeTestPhoto';
import {enqueueChanges} from './enqueueChanges';
import {selectUploads} from './outboxSlice';
import {selectRecord} from './recordSelectors';

const SERVER_ERROR = {status: 503, body: {error: {code: 'unavailable'}}};

/** Queues `photoCount` card photos. The upload with index N is answered with `/media/N.jpg`. */
async function queuePhotos({
  photoCount = 1,
  getUploadFailure,
  getAttachFailure,
  beforeLaunch,
} = {}) {
  const lead = buildLead();
  const attachedPaths = [];
  let uploadCount = 0;
  let attachCount = 0;

  function answerUpload() {
    const index = uploadCount++;
    return getUploadFailure?.(index) ?? {body: {path: `/media/${index}.jpg`}};
  }

  function answerAttach({body: {path}}) {
    const failure = getAttachFailure?.(attachCount++);
    if (!failure) attachedPaths.push(path);
    return failure ?? {body: {record: {...lead, cardImagePath: path}}};
  }

  const {store, adapters, api} = await startTestRuntime({
    beforeLaunch,
    records: {leads: [lead]},
    routes: {'POST /media': answerUpload, [`PUT /leads/${lead.id}/card-image`]: answerAttach},
  });
  const fileNames = await Promise.all(
    Array.from({length: photoCount}, () => storeTestPhoto(adapters)),
  );
  const photo = {purpose: 'card', leadId: lead.id, parentId: lead.id};
  const photos = fileNames.map(fileName => ({...photo, fileName}));
  await store.dispatch(enqueueChanges([], photos));

  return {
    store,
    adapters,
    lead,
    fileNames,
    attachedPaths,
    listUploadBodies: () =>
      api.requests.filter(({path}) => path === '/media').map(({body}) => body),
    waitForEmptyQueue: () => waitFor(() => expect(selectUploads(store.getState())).toEqual([])),
  };
}

test('an attached photo updates the cached lead', async () => {
  const {store, lead, waitForEmptyQueue} = await queuePhotos();

  await waitForEmptyQueue();

  expect(selectRecord(store.getState(), 'leads', lead.id).cardImagePath).toBe('/media/0.jpg');
});

test('an attached photo moves to the private downloads', async () => {
  const {adapters} = await queuePhotos();

  await waitFor(() => expect(adapters.files.listPaths()).toEqual(['downloads/private/0.jpg']));
});

test('a photo that cannot be cached still leaves the queue', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const {adapters, waitForEmptyQueue} = await queuePhotos({
    beforeLaunch: ({files}) =>
      jest.spyOn(files, 'copyToDownloads').mockRejectedValue(new Error('Disk full')),
  });

  await waitForEmptyQueue();

  await waitFor(() => expect(adapters.files.listPaths()).toEqual([]));
});

test('a failed attach is retried without a second transfer', async () => {
  const {listUploadBodies, waitForEmptyQueue} = await queuePhotos({
    getAttachFailure: index => [SERVER_ERROR][index],
  });

  await waitForEmptyQueue();

  expect(listUploadBodies()).toHaveLength(1);
});

test('a transfer that expired before it was attached is repeated', async () => {
  const error = {code: 'validation_failed', fieldErrors: {path: 'Upload it again'}};
  const {attachedPaths, waitForEmptyQueue} = await queuePhotos({
    getAttachFailure: index => [SERVER_ERROR, {status: 400, body: {error}}][index],
  });

  await waitForEmptyQueue();

  expect(attachedPaths).toEqual(['/media/1.jpg']);
});

test('the photos of one lead stay in order after a failure', async () => {
  const {fileNames, listUploadBodies, waitForEmptyQueue} = await queuePhotos({
    photoCount: 2,
    getUploadFailure: index => [SERVER_ERROR][index],
  });

  await waitForEmptyQueue();

  expect(listUploadBodies().at(-1)).toContain(fileNames[1]);
});

test('a refused photo is marked failed, with the server’s reason', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const error = {code: 'too_large', message: 'Use a file under 1 MB'};

  const {store} = await queuePhotos({getUploadFailure: () => ({status: 413, body: {error}})});

  await waitFor(() =>
    expect(selectUploads(store.getState())).toMatchObject([{status: 'failed', error}]),
  );
});

test('a photo whose file is missing is marked failed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const lead = buildLead();
  const {store, adapters} = await startTestRuntime({records: {leads: [lead]}});
  // Like a phone, this builds the part without reading the file.
  adapters.files.createUploadPart = ({uri}) => uri;
  const photo = {purpose: 'card', leadId: lead.id, parentId: lead.id, fileName: 'missing.jpg'};

  await store.dispatch(enqueueChanges([], [photo]));

  await waitFor(() =>
    expect(selectUploads(store.getState())).toMatchObject([
      {status: 'failed', error: {message: 'This photo could not be read'}},
    ]),
  );
});
