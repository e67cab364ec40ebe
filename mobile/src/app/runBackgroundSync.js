import {syncNow} from '../sync/syncThunks';
import {getRuntime} from './runtime';

/** Sends the outbox and catches up while the app is in the background or has no UI. */
export async function runBackgroundSync(adapters) {
  const {store, launched} = getRuntime(adapters);
  await launched;
  await store.dispatch(syncNow());
}
