/** Logs a failure that the app recovers from. `operation` names what was being attempted. */
export function logError(operation, error) {
  console.warn(`Failed to ${operation}: ${error?.message ?? error}`);
}
