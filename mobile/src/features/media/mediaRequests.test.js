import {waitFor} from '@testing-library/react-native';
import {startTestRuntime} from '../../../test/startTestRuntime';
import {closeSession} from '../auth/sessionLifecycle';
import {getMediaSource, loadMediaFile} from './mediaRequests';

const PHOTO_PATH = '/media/photo.jpg';
const PHOTO_ROUTE = `GET ${PHOTO_PATH}`;

test('a media path gets the server’s address and the token', async () => {
  const {store, api} = await startTestRuntime();

  expect(store.dispatch(getMediaSource(PHOTO_PATH))).toEqual({
    uri: `${api.url}/media/photo.jpg`,
    headers: {Authorization: 'Bearer access'},
  });
});

test('an absolute URL gets no token', async () => {
  const {store} = await startTestRuntime();

  expect(store.dispatch(getMediaSource('https://example.com/media/photo.jpg'))).toEqual({
    uri: 'https://example.com/media/photo.jpg',
  });
});

test('a download renews an expired access token', async () => {
  const {store, adapters} = await startTestRuntime({
    routes: {
      'POST /auth/refresh': {accessToken: 'renewed', refreshToken: 'next'},
      [PHOTO_ROUTE]: ({headers}) => ({
        status: headers.authorization === 'Bearer renewed' ? 200 : 401,
        body: 'photo',
      }),
    },
  });

  await store.dispatch(loadMediaFile(PHOTO_PATH));

  expect(adapters.files.listPaths()).toEqual(['downloads/private/photo.jpg']);
});

test('a file that has loaded once needs no connection', async () => {
  const {store, api} = await startTestRuntime({routes: {[PHOTO_ROUTE]: 'photo'}});
  const uri = await store.dispatch(loadMediaFile(PHOTO_PATH));

  delete api.routes[PHOTO_ROUTE];

  expect(await store.dispatch(loadMediaFile(PHOTO_PATH))).toBe(uri);
});

test('signing out removes the downloaded files', async () => {
  const {store, adapters} = await startTestRuntime({routes: {[PHOTO_ROUTE]: 'photo'}});
  await store.dispatch(loadMediaFile(PHOTO_PATH));

  await store.dispatch(closeSession());

  await waitFor(() => expect(adapters.files.listPaths()).toEqual([]));
});
