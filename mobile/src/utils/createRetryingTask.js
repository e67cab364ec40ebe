const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Returns an exponential backoff with jitter, so that devices do not retry in step. */
function getRetryDelay(failureCount) {
  const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Wraps `runTask` so that it never overlaps itself and is retried with backoff when it rejects.
 * `runTask` may resolve with the delay in milliseconds until its next run.
 * `run()` never rejects. It resolves once a run that started after the call has ended.
 */
export function createRetryingTask(runTask) {
  let activeRun = null;
  let queuedRun = null;
  let timer = null;
  let failureCount = 0;
  let isStopped = false;

  async function attemptTask() {
    try {
      const nextDelayMs = await runTask();
      failureCount = 0;
      return nextDelayMs;
    } catch (error) {
      failureCount += 1;
      return Math.max(getRetryDelay(failureCount), error.retryAfterMs ?? 0);
    }
  }

  function requestRun() {
    if (isStopped) return Promise.resolve();
    if (activeRun) {
      queuedRun ??= activeRun.then(() => {
        queuedRun = null;
        return requestRun();
      });
      return queuedRun;
    }
    clearTimeout(timer);
    activeRun = Promise.resolve()
      .then(attemptTask)
      .then(nextDelayMs => {
        activeRun = null;
        if (!isStopped && Number.isFinite(nextDelayMs)) timer = setTimeout(requestRun, nextDelayMs);
      });
    return activeRun;
  }

  function stopTask() {
    isStopped = true;
    clearTimeout(timer);
  }

  return {run: requestRun, stop: stopTask};
}
