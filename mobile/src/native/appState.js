import {AppState} from 'react-native';

export const appState = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    // A background fetch or a press on a notification starts the app before it is active.
    if (AppState.currentState !== 'active') listener(false);
    return () => subscription.remove();
  },
};
