import {createObservableValue} from './createObservableValue.js';

/** Control: `setActive(isActive)` moves the app to the foreground or the background. */
export function createFakeAppState() {
  const {subscribe, setValue} = createObservableValue(true);
  return {subscribe, setActive: setValue};
}
