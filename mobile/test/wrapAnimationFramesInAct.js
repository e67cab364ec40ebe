import {act} from '@testing-library/react-native';

/** FlashList sets state in an animation frame, which no test can await or wrap in `act` itself. */
export function wrapAnimationFramesInAct() {
  const {requestAnimationFrame} = globalThis;
  globalThis.requestAnimationFrame = callback =>
    requestAnimationFrame(timestamp =>
      act(() => {
        callback(timestamp);
      }),
    );
}
