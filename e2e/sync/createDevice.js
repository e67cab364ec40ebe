import jwt from 'jsonwebtoken';
import {onTestFinished, vi} from 'vitest';
import {createFakeCoreAdapters} from '../../dev/fakes/createFakeCoreAdapters.js';
import {createFakeFiles} from '../../dev/fakes/media/createFakeFiles.js';
import {createFakeLocalNotifications} from '../../dev/fakes/media/createFakeLocalNotifications.js';
import {startFaultProxy} from '../../dev/proxy/startFaultProxy.js';
import {createRuntime} from '../../mobile/src/app/runtime.js';
import {signIn} from '../../mobile/src/features/auth/authThunks.js';
import {createPushService} from '../../mobile/src/realtime/createPushService.js';
import {selectOutboxEntries} from '../../mobile/src/sync/outboxSlice.js';
import {selectRecord, selectRecords} from '../../mobile/src/sync/recordSelectors.js';
import {syncNow} from '../../mobile/src/sync/syncThunks.js';
import {TEST_PASSWORD, testServer} from '../../server/test/index.js';

const WAIT_OPTIONS = {timeout: 30_000, interval: 10};

/**
 * Starts the app's real store and sync engine, without a UI, behind its own fault proxy, and signs
 * in as `user` if given. `extendAdapters(adapters)` returns adapters to add or replace.
 */
export async function createDevice({user, serverUrl = testServer.url, extendAdapters} = {}) {
  const proxy = await startFaultProxy({targetUrl: serverUrl});
  const adapters = {
    ...createFakeCoreAdapters({apiUrl: proxy.url}),
    files: createFakeFiles(),
    localNotifications: createFakeLocalNotifications(),
  };
  adapters.pushService = createPushService(adapters);
  Object.assign(adapters, extendAdapters?.(adapters));
  let runtime = createRuntime(adapters);

  const device = {
    adapters,
    proxy,
    dispatch: action => runtime.store.dispatch(action),
    getState: () => runtime.store.getState(),
    getRecord: (type, id) => selectRecord(device.getState(), type, id),
    getRecords: type => selectRecords(device.getState(), type),
    getEntries: () => selectOutboxEntries(device.getState()),
    sync: () => device.dispatch(syncNow()),
    waitUntil: condition => vi.waitUntil(() => condition(device.getState()), WAIT_OPTIONS),

    async signIn({email}) {
      await device.dispatch(signIn({email, password: TEST_PASSWORD}));
      await device.sync();
    },

    setOffline(isOffline) {
      proxy.setMode(isOffline ? 'offline' : 'online');
      adapters.network.setConnected(!isOffline);
    },

    /** Ends the app and launches it again on the same storage. */
    async restart() {
      runtime.stop();
      runtime = createRuntime(adapters);
      await runtime.launched;
    },

    /** Restarts the app with an access token whose lifetime has ended. */
    async restartWithExpiredToken() {
      const session = JSON.parse(await adapters.secureStorage.getItem('session'));
      const {sid} = jwt.decode(session.tokens.accessToken);
      session.tokens.accessToken = jwt.sign({sid}, testServer.configuration.jwtKey, {
        expiresIn: -1,
      });
      await adapters.secureStorage.setItem('session', JSON.stringify(session));
      await device.restart();
    },
  };

  onTestFinished(async () => {
    runtime.stop();
    await proxy.close();
  });
  await runtime.launched;
  if (user) await device.signIn(user);
  return device;
}
