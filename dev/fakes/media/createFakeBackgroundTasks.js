/** Control: `run()` calls the registered handler as the system would. */
export function createFakeBackgroundTasks() {
  let registeredHandler = null;

  return {
    async register(handler) {
      registeredHandler = handler;
    },
    async run() {
      if (!registeredHandler)
        throw new Error('run() requires an earlier call of register(handler)');
      await registeredHandler();
    },
  };
}
