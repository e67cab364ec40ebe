import pLimit from 'p-limit';
import {UnavailableError} from '../../errors.js';

// This bounds the memory of full pages, and leaves most connections to writes and small pulls.
export const MAX_DOWNLOAD_COUNT = 3;
// The app abandons a request after 15 seconds.
export const MAX_WAIT_MS = 10_000;

const runWithLimit = pLimit(MAX_DOWNLOAD_COUNT);

/** Resolves with `queryPage()` after the earlier downloads, or rejects after too long a wait. */
export function queueDownload(queryPage) {
  const deadline = Date.now() + MAX_WAIT_MS;
  return runWithLimit(() => {
    if (Date.now() > deadline) throw new UnavailableError();
    return queryPage();
  });
}
