import {createObservableValue} from './createObservableValue.js';

/** Control: `setConnected(isConnected)`. It changes the reported state and blocks no request. */
export function createFakeNetwork({isConnected = true} = {}) {
  const connection = createObservableValue(isConnected);

  return {
    subscribe(listener) {
      const unsubscribe = connection.subscribe(listener);
      listener(connection.getValue());
      return unsubscribe;
    },
    setConnected: connection.setValue,
  };
}
