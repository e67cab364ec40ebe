/** Returns the failure controls and checks that both storage fakes share. */
export function createFailureSwitch(adapterName) {
  let shouldFailReads = false;
  let shouldFailWrites = false;

  return {
    controls: {
      setReadsFailing(isFailing) {
        shouldFailReads = isFailing;
      },
      setWritesFailing(isFailing) {
        shouldFailWrites = isFailing;
      },
    },
    assertReadable() {
      if (shouldFailReads) throw new Error(`${adapterName} read failed (simulated)`);
    },
    assertWritable() {
      if (shouldFailWrites) throw new Error(`${adapterName} write failed (simulated)`);
    },
  };
}
