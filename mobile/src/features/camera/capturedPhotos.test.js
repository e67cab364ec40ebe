import {startTestRuntime} from '../../../test/startTestRuntime';
import {storeTestPhoto} from '../../../test/storeTestPhoto';
import {enqueueChanges} from '../../sync/enqueueChanges';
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
