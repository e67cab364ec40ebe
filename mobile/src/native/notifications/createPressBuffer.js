/** Delivers presses to listeners, and holds those that arrive while there is none. */
export function createPressBuffer() {
  const listeners = new Set();
  const pendingPresses = [];

  return {
    emit(press) {
      if (listeners.size === 0) pendingPresses.push(press);
      listeners.forEach(listener => listener(press));
    },

    subscribe(listener) {
      listeners.add(listener);
      pendingPresses.splice(0).forEach(press => listener(press));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
