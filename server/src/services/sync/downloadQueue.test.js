import {afterEach, expect, test, vi} from 'vitest';
import {createDeferred} from '../../../test/index.js';
import {MAX_DOWNLOAD_COUNT, MAX_WAIT_MS, queueDownload} from './downloadQueue.js';

afterEach(() => vi.useRealTimers());

/** Occupies every slot of the queue, and resolves with a function that frees them. */
async function fillQueue() {
  const {promise, resolve} = createDeferred();
  const queryPage = vi.fn(() => promise);
  for (let index = 0; index < MAX_DOWNLOAD_COUNT; index += 1) queueDownload(queryPage);
  await vi.waitUntil(() => queryPage.mock.calls.length === MAX_DOWNLOAD_COUNT);
  return resolve;
}

test('starts a download beyond the limit only after an earlier one has ended', async () => {
  const freeQueue = await fillQueue();
  let isFreed = false;
  const download = queueDownload(() => isFreed);
  await new Promise(setImmediate);

  isFreed = true;
  freeQueue();

  expect(await download).toBe(true);
});

test('answers 503 to a download that has waited too long', async () => {
  const freeQueue = await fillQueue();
  const download = queueDownload(() => 'page');

  vi.setSystemTime(Date.now() + MAX_WAIT_MS + 1);
  freeQueue();

  await expect(download).rejects.toMatchObject({status: 503, code: 'unavailable'});
});
