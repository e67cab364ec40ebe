/** Returns a listener effect that dispatches `refreshSettings()` once device storage is open. */
export function createRefreshEffect(refreshSettings) {
  return async (_action, {dispatch, extra}) => {
    if (!extra.deviceStorage) return;
    try {
      await dispatch(refreshSettings());
    } catch (error) {
      // Without a connection the stored settings serve until the next resume.
      if (!error.isTransient) throw error;
    }
  };
}
