/** Returns a value whose listeners are called each time it changes. */
export function createObservableValue(initialValue) {
  const listeners = new Set();
  let value = initialValue;

  return {
    getValue: () => value,
    setValue(nextValue) {
      if (nextValue === value) return;
      value = nextValue;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
