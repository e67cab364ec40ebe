/**
 * Logs an unexpected error. The message, detail and parameters of a failed statement can quote
 * users' values, so only its SQLSTATE, constraint and stack frames are logged.
 */
export function logError(operationName, error) {
  if (!error.sql) {
    console.error(`${operationName} failed: ${error.stack}`);
    return;
  }
  const {code, constraint = 'none'} = error.parent;
  const stackFrames = error.stack.split('\n').filter(line => line.startsWith('    at '));
  const summary = `${operationName} failed: ${error.name}, code ${code}, constraint ${constraint}`;
  console.error([summary, ...stackFrames].join('\n'));
}
