import {buildUser} from '../../../test/builders';
import {startTestRuntime} from '../../../test/startTestRuntime';
import {storeTestPhoto} from '../../../test/storeTestPhoto';
import {enqueueChanges} from '../../sync/enqueueChanges';
import {startSession} from '../auth/authThunks';
import {closeSession} from '../auth/sessionLifecycle';
import {recordCapturedPhoto, removeAbandonedPhotos} from './capturedPhotos';

test('removes a captured photo unless it is in the upload queue', async () => {
  const {store, adapters} = await startTestRuntime({isOffline: true});
  const queuedName = await storeTestPhoto(adapters);
  await store.dispatch(recordCapturedPhoto(queuedName));
  await store.dispatch(recordCapturedPhoto(await storeTestPhoto(adapters)));
  await store.dispatch(enqueueChanges([], [{purpose: 'card', fileName: queuedName}]));

  await store.dispatch(removeAbandonedPhotos());

  expect(adapters.files.listPaths()).toEqual([`photos/${queuedName}`]);
});

test('keeps a photo that another user of the device has queued', async () => {
  const {store, adapters} = await startTestRuntime({isOffline: true});
  const queuedName = await storeTestPhoto(adapters);
  await store.dispatch(recordCapturedPhoto(queuedName));
  await store.dispatch(enqueueChanges([], [{purpose: 'card', fileName: queuedName}]));
  await store.dispatch(closeSession());
  const user = buildUser({id: 'second-user'});
  await store.dispatch(startSession({user, accessToken: 'access', refreshToken: 'refresh'}));
  await store.dispatch(recordCapturedPhoto(await storeTestPhoto(adapters)));

  await store.dispatch(removeAbandonedPhotos());

  expect(adapters.files.listPaths()).toEqual([`photos/${queuedName}`]);
});
