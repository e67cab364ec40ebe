import {RateLimitError} from '../../errors.js';
import {logError} from '../../logger.js';
import {runFileWorker} from './runFileWorker.js';
import {runImport} from './runImport.js';

const MAX_QUEUED_FILE_COUNT = 8;
const BUSY_RETRY_AFTER_SECONDS = 10;

/** Returns the part of importing that belongs to one server process. */
export function createImportRunner() {
  const abortController = new AbortController();
  const activeRuns = new Set();
  const queuedReads = new Set();

  /** Reads one file at a time, which bounds the memory in use. */
  async function readFile(methodName, filePath, options) {
    if (queuedReads.size >= MAX_QUEUED_FILE_COUNT)
      throw new RateLimitError(BUSY_RETRY_AFTER_SECONDS);
    const read = Promise.allSettled(queuedReads).then(() =>
      runFileWorker(methodName, [filePath, options]),
    );
    queuedReads.add(read);
    try {
      return await read;
    } finally {
      queuedReads.delete(read);
    }
  }

  /** Saves the batches of `job` in the background. */
  function startJob(job, {user, batches}) {
    const run = runImport(job, {user, batches, signal: abortController.signal})
      .catch(error => logError(`Lead import ${job.id}`, error))
      .finally(() => activeRuns.delete(run));
    activeRuns.add(run);
  }

  /** Ends each running job as failed after its current batch. */
  async function closeRunner() {
    abortController.abort();
    await Promise.all(activeRuns);
  }

  return {
    previewFile: (filePath, options) => readFile('previewFile', filePath, options),
    readBatches: (filePath, options) => readFile('readBatches', filePath, options),
    startJob,
    close: closeRunner,
  };
}
