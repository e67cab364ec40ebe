import {createFakeAdapters} from '../../dev/fakes/createFakeAdapters';
import {remoteApi} from '../src/api/remoteApi';
import {getRuntime} from '../src/app/runtime';
import {startSession} from '../src/features/auth/authThunks';
import {refreshOrganization} from '../src/features/organization/organization';
import {syncNow} from '../src/sync/syncThunks';
import {buildOrganization, buildUser} from './builders';
import {addCleanup} from './cleanups';
import {startStubApi} from './startStubApi';

function createSyncRoute(user, records) {
  return ({query}) => ({
    body: {
      changes: query.cursor ? {} : {users: [user], ...records},
      removals: [],
      cursor: 'synced',
      hasMore: false,
      shouldResetCache: false,
      currentUser: user,
    },
  });
}

/**
 * Returns `{store, adapters, api}`: the app's real runtime on fake adapters and a stub API, signed
 * in as `user` (null for a visitor) with `records` (`{leads, deals, ...}`) already pulled.
 * `beforeLaunch(adapters)` sets up the fakes, and `isOffline` applies after the pull.
 */
export async function startTestRuntime({
  user = buildUser(),
  records,
  organization = buildOrganization(),
  routes,
  platform,
  isOffline = false,
  beforeLaunch,
} = {}) {
  const api = await startStubApi({
    'GET /organization': organization,
    'GET /sync': createSyncRoute(user, records),
    ...routes,
  });
  const adapters = createFakeAdapters({apiUrl: api.url, platform});
  await beforeLaunch?.(adapters);
  const {store, launched, stop} = getRuntime(adapters);
  addCleanup(() => {
    stop();
    store.dispatch(remoteApi.util.resetApiState());
  });

  await launched;
  await store.dispatch(refreshOrganization());
  if (user) {
    await store.dispatch(startSession({user, accessToken: 'access', refreshToken: 'refresh'}));
    await store.dispatch(syncNow());
  }
  if (isOffline) adapters.network.setConnected(false);
  return {store, adapters, api};
}
