import {fileURLToPath} from 'node:url';
import {FieldValidationError} from '@sunward/domain';
import workerpool from 'workerpool';
import {ApiError} from '../../errors.js';

const WORKER_PATH = fileURLToPath(new URL('fileWorker.js', import.meta.url));
const MAX_HEAP_MEGABYTE_COUNT = 192;
// V8 otherwise lets its young generation grow to 48 MB.
const SEMI_SPACE_MEGABYTE_COUNT = 2;
const TIMEOUT_MS = 180_000;
const TOO_COMPLEX_MESSAGE =
  'This file is too large to read. Remove the columns you do not need, split it, or save a workbook as CSV.';

function translateWorkerError(error) {
  if (error.name === 'ImportFileError') {
    return error.isTooLarge
      ? new ApiError(413, 'too_large', error.message)
      : new FieldValidationError({[error.fieldName]: error.message});
  }
  // V8 aborts a process that exceeds its heap limit.
  const isOutOfMemory = error instanceof workerpool.TerminateError && /SIGABRT/.test(error.message);
  const isTimeout = error instanceof workerpool.Promise.TimeoutError;
  return isOutOfMemory || isTimeout ? new ApiError(413, 'too_large', TOO_COMPLEX_MESSAGE) : error;
}

/**
 * Resolves with `methodName(...parameters)` of fileWorker.js. It runs in a process of its own, which
 * cannot stall requests, and whose memory is bounded and returned afterwards.
 */
export async function runFileWorker(methodName, parameters) {
  const pool = workerpool.pool(WORKER_PATH, {
    workerType: 'process',
    maxWorkers: 1,
    forkOpts: {
      serialization: 'advanced',
      execArgv: [
        `--max-old-space-size=${MAX_HEAP_MEGABYTE_COUNT}`,
        `--max-semi-space-size=${SEMI_SPACE_MEGABYTE_COUNT}`,
      ],
    },
  });
  try {
    return await pool.exec(methodName, parameters).timeout(TIMEOUT_MS);
  } catch (error) {
    throw translateWorkerError(error);
  } finally {
    await pool.terminate(true);
  }
}
