import {expect, onTestFinished, test} from 'vitest';
import {createUser, useTestServer} from '../../test/index.js';
import {createBlankImage} from '../../test/recognition/createBlankImage.js';
import {createScanPool} from '../recognition/scanPool.js';
import {scanCard} from './scanService.js';

useTestServer();

async function scanWithPool(poolOptions) {
  const scanPool = createScanPool(poolOptions);
  onTestFinished(scanPool.close);
  const context = {user: await createUser(), organization: {region: 'AU'}};
  return scanCard(context, {scanPool, imageBytes: await createBlankImage(), input: {}});
}

test('reports a full queue as 503 scan_busy with a retry delay', async () => {
  await expect(scanWithPool({maxQueueSize: 0})).rejects.toMatchObject({
    status: 503,
    code: 'scan_busy',
    retryAfterSeconds: 5,
  });
});

test('reports a timeout as 503 scan_timeout', async () => {
  await expect(scanWithPool({timeoutMs: 1})).rejects.toMatchObject({
    status: 503,
    code: 'scan_timeout',
  });
});
