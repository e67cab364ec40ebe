import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {remoteApi} from '../api/remoteApi';
import {alertPressReducer} from '../features/notifications/alertPressSlice';
import {connectionReducer} from '../sync/connectionSlice';
import {outboxReducer} from '../sync/outboxSlice';
import {serverRecordsReducer} from '../sync/serverRecordsReducer';
import {sessionReducer} from '../sync/sessionSlice';
import {storedValuesReducer} from '../sync/storedValues';
import {logError} from '../utils/logError';
import {LISTENERS} from './listeners';

/** Returns the store. Thunks and listeners receive `services` as their extra argument. */
export function createStore(services) {
  const listenerMiddleware = createListenerMiddleware({
    extra: services,
    onError: error => logError('run a listener', error),
  });
  LISTENERS.forEach(listener => listenerMiddleware.startListening(listener));

  return configureStore({
    reducer: {
      session: sessionReducer,
      connection: connectionReducer,
      serverRecords: serverRecordsReducer,
      outbox: outboxReducer,
      storedValues: storedValuesReducer,
      alertPress: alertPressReducer,
      [remoteApi.reducerPath]: remoteApi.reducer,
    },
    middleware: getDefaultMiddleware =>
      // Both development checks would walk every cached record on every action.
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(remoteApi.middleware),
  });
}
