/** Records each feedback type in `triggeredTypes`. */
export function createFakeHaptics() {
  const triggeredTypes = [];

  return {
    trigger(type) {
      triggeredTypes.push(type);
    },
    triggeredTypes,
  };
}
