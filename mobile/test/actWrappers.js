import {act} from '@testing-library/react-native';

// Libraries set state in these callbacks, which no test can await or wrap in `act` itself.

function wrapInAct(callback) {
  return (...args) => {
    act(() => {
      callback(...args);
    });
  };
}

/** FlashList sets state in an animation frame. */
export function wrapAnimationFramesInAct() {
  const {requestAnimationFrame} = globalThis;
  globalThis.requestAnimationFrame = callback => requestAnimationFrame(wrapInAct(callback));
}

/** Returns the `worklets` module for Jest. The bottom sheet sets state through `runOnJS`. */
export function wrapRunOnJsInAct(worklets) {
  return {...worklets, runOnJS: callback => worklets.runOnJS(wrapInAct(callback))};
}
