import {availableParallelism} from 'node:os';
import {fileURLToPath} from 'node:url';
import workerpool from 'workerpool';

const WORKER_PATH = fileURLToPath(new URL('scanWorker.js', import.meta.url));
// A process holds about 550 MB, and one core stays free for other requests.
const DEFAULT_PROCESS_COUNT = availableParallelism() > 2 ? 2 : 1;
const QUEUE_SIZE_PER_PROCESS = 5;
// Includes the time in the queue.
const DEFAULT_TIMEOUT_MS = 12_000;
const CLOSE_TIMEOUT_MS = 2000;

export class ScanQueueFullError extends Error {}
export class ScanTimeoutError extends Error {}

/**
 * Returns a pool that starts its processes on demand. They are processes rather than threads
 * because terminating a thread during inference aborts the whole server.
 */
export function createScanPool({
  processCount = DEFAULT_PROCESS_COUNT,
  maxQueueSize = processCount * QUEUE_SIZE_PER_PROCESS,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  workerPath = WORKER_PATH,
} = {}) {
  const pool = workerpool.pool(workerPath, {
    workerType: 'process',
    maxWorkers: processCount,
    forkOpts: {
      serialization: 'advanced',
      // ONNX Runtime otherwise stores a device id and reports its usage to Microsoft.
      env: {...process.env, ORT_DISABLE_TELEMETRY: '1'},
    },
  });

  async function runTask(parameters, deadline) {
    if (pool.stats().pendingTasks >= maxQueueSize) {
      throw new ScanQueueFullError(`The scan queue is at maxQueueSize=${maxQueueSize}`);
    }
    const task = pool.exec('scanCard', parameters);
    // The task's own timeout() would not count the time in the queue.
    const timer = setTimeout(() => task.cancel(), deadline - performance.now());
    try {
      return await task;
    } catch (error) {
      if (!(error instanceof workerpool.Promise.CancellationError)) throw error;
      throw new ScanTimeoutError(`The scan exceeded timeoutMs=${timeoutMs}`);
    } finally {
      clearTimeout(timer);
    }
  }

  /** Returns the ScanResult of a valid image. `regions` is as in `extractFields`. */
  async function scanCard(imageBytes, regions) {
    const deadline = performance.now() + timeoutMs;
    try {
      return await runTask([imageBytes, regions], deadline);
    } catch (error) {
      if (!(error instanceof workerpool.TerminateError)) throw error;
      // The pool replaces a process that died while idle only after a task has failed on it.
      return runTask([imageBytes, regions], deadline);
    }
  }

  /** Rejects the unfinished scans and stops the processes. */
  async function closePool() {
    try {
      await pool.terminate(true, CLOSE_TIMEOUT_MS);
    } catch (error) {
      // The pool waits forever for a process that has already exited, as all do on Ctrl-C.
      if (!(error instanceof workerpool.Promise.TimeoutError)) throw error;
    }
  }

  return {scanCard, close: closePool};
}
