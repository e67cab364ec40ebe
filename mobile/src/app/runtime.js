import {createHttpClient} from '../api/createHttpClient';
import {remoteApi} from '../api/remoteApi';
import {createCredentialStorage} from '../features/auth/credentialStorage';
import {launchApp} from '../features/auth/launchApp';
import {stopSession} from '../features/auth/sessionLifecycle';
import {appStateChanged, networkChanged} from '../sync/connectionSlice';
import {createStore} from './createStore';

/** Creates the store and starts the launch. `launched` resolves once stored data is loaded. */
export function createRuntime(adapters) {
  const services = {
    adapters,
    publicHttp: createHttpClient(adapters.environment.apiUrl),
    credentials: createCredentialStorage(adapters.secureStorage),
    // Set by the launch.
    deviceStorage: null,
    // `{client, storage, engine, socket}` while a user is signed in.
    session: null,
    sessionCleanup: null,
    // Long-lived tasks of features by name, each with a `stop()`.
    tasks: {},
  };
  const store = createStore(services);
  const {onOnline, onOffline, onFocus, onFocusLost} = remoteApi.internalActions;
  const unsubscribers = [
    adapters.network.subscribe(isConnected => {
      store.dispatch(networkChanged(isConnected));
      store.dispatch(isConnected ? onOnline() : onOffline());
    }),
    adapters.appState.subscribe(isActive => {
      store.dispatch(appStateChanged(isActive));
      store.dispatch(isActive ? onFocus() : onFocusLost());
    }),
  ];

  return {
    store,
    launched: store.dispatch(launchApp()),
    /** Stops all work without signing out, as the end of the process does. */
    stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      Object.values(services.tasks).forEach(task => task.stop());
      if (services.session) stopSession(services.session);
    },
  };
}

const runtimesByAdapters = new WeakMap();

/** Returns the one runtime that the UI and the background tasks share. */
export function getRuntime(adapters) {
  if (!runtimesByAdapters.has(adapters)) runtimesByAdapters.set(adapters, createRuntime(adapters));
  return runtimesByAdapters.get(adapters);
}
