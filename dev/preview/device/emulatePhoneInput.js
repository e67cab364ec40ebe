import {BackHandler, TextInput} from 'react-native';

const MAX_TAP_DISTANCE = 10;

/** Makes the Escape key act as Android's back button, which react-native-web lacks. */
function emulateBackButton() {
  let handlers = [];

  BackHandler.addEventListener = (_eventName, handler) => {
    handlers = [handler, ...handlers];
    return {
      remove() {
        handlers = handlers.filter(otherHandler => otherHandler !== handler);
      },
    };
  };
  window.addEventListener(
    'keydown',
    event => event.key === 'Escape' && handlers.some(handler => handler()),
    {capture: true},
  );
}

/** A phone cancels a press when a pan gesture starts, but a browser still sends the click. */
function suppressClickAfterDrag() {
  let start = {x: 0, y: 0};

  function handlePointerDown(event) {
    start = {x: event.clientX, y: event.clientY};
  }

  function handleClick(event) {
    const isFromPointer = event.detail > 0;
    const distance = Math.hypot(event.clientX - start.x, event.clientY - start.y);
    if (isFromPointer && distance > MAX_TAP_DISTANCE) event.stopPropagation();
  }

  window.addEventListener('pointerdown', handlePointerDown, {capture: true});
  window.addEventListener('click', handleClick, {capture: true});
}

/** Adds the input behaviour of a phone that react-native-web leaves out. */
export function emulatePhoneInput() {
  // The bottom sheet's text input calls this method; react-native-web has only its former name.
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
  emulateBackButton();
  suppressClickAfterDrag();
}
