import {fileURLToPath} from 'node:url';
import {expect, onTestFinished, test} from 'vitest';
import workerpool from 'workerpool';
import {createScanPool, ScanQueueFullError, ScanTimeoutError} from './scanPool.js';

const WORKER_URL = new URL('../../test/recognition/faultyWorker.js', import.meta.url);

function createTestPool(options) {
  const pool = createScanPool({
    workerPath: fileURLToPath(WORKER_URL),
    processCount: 1,
    timeoutMs: 50_000,
    ...options,
  });
  onTestFinished(pool.close);
  return pool;
}

function isProcessRunning(processId) {
  try {
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

function waitForExit(processId) {
  return expect.poll(() => isProcessRunning(processId), {timeout: 20_000}).toBe(false);
}

test('runs concurrent scans in no more processes than processCount', async () => {
  const pool = createTestPool({processCount: 2});

  const results = await Promise.all(Array.from({length: 6}, () => pool.scanCard('succeed')));

  expect(new Set(results.map(result => result.processId)).size).toBe(2);
});

test('refuses a scan when the queue is full and completes the accepted ones', async () => {
  const pool = createTestPool({maxQueueSize: 1});

  const [running, queued, refused] = await Promise.allSettled(
    Array.from({length: 3}, () => pool.scanCard('succeed')),
  );

  expect([running.status, queued.status]).toEqual(['fulfilled', 'fulfilled']);
  expect(refused.reason).toBeInstanceOf(ScanQueueFullError);
});

test('counts the time in the queue towards the timeout', async () => {
  const pool = createTestPool({timeoutMs: 300});

  const [, queued] = await Promise.allSettled([pool.scanCard('block'), pool.scanCard('succeed')]);

  expect(queued.reason).toBeInstanceOf(ScanTimeoutError);
});

test('replaces a process that exceeded the timeout', async () => {
  const pool = createTestPool({timeoutMs: 10_000});
  const blocked = await pool.scanCard('succeed');
  await expect(pool.scanCard('block')).rejects.toThrow(ScanTimeoutError);
  await waitForExit(blocked.processId);

  const result = await pool.scanCard('succeed');

  expect(result.processId).not.toBe(blocked.processId);
});

test('rejects a scan that crashes its process and completes the queued one', async () => {
  const pool = createTestPool();

  const [crashed, queued] = await Promise.allSettled([
    pool.scanCard('crash'),
    pool.scanCard('succeed'),
  ]);

  expect(crashed.reason).toBeInstanceOf(workerpool.TerminateError);
  expect(queued.status).toBe('fulfilled');
});

test('completes the next scan after an idle process was killed', async () => {
  const pool = createTestPool();
  const killed = await pool.scanCard('succeed');
  process.kill(killed.processId, 'SIGKILL');
  await waitForExit(killed.processId);

  const result = await pool.scanCard('succeed');

  expect(result.processId).not.toBe(killed.processId);
});

test('stops its processes on close', async () => {
  const pool = createTestPool();
  const {processId} = await pool.scanCard('succeed');

  await pool.close();

  await waitForExit(processId);
});

test('closes after its process has already exited', async () => {
  const pool = createTestPool();
  const {processId} = await pool.scanCard('succeed');
  process.kill(processId, 'SIGINT');
  await waitForExit(processId);

  await expect(pool.close()).resolves.toBeUndefined();
});

test('turns off the telemetry of ONNX Runtime in its processes', async () => {
  const environment = await createTestPool().scanCard('getEnvironment');

  expect(environment.ORT_DISABLE_TELEMETRY).toBe('1');
});
