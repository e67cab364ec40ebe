import path from 'node:path';
import {afterAll, beforeAll, expect, inject, onTestFinished} from 'vitest';
import {CACHE_DIRECTORY} from '../../dev/paths.js';
import {TEST_PASSWORD, testServer, useTestServer} from '../../server/test/index.js';
import {launchChromium} from './launchChromium.js';
import {LOCATOR_MATCHERS} from './locatorMatchers.js';
import {openDevice} from './openDevice.js';

const FAILURE_DIRECTORY = path.join(CACHE_DIRECTORY, 'e2e-failures');

let browser;

/** Gives the calling test file its own database, server and Chromium. Returns the server. */
export function useAppHarness(environmentOverrides) {
  expect.extend(LOCATOR_MATCHERS);
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser?.close());
  return useTestServer(environmentOverrides);
}

async function saveFailureScreenshot(page, testName) {
  const file = path.join(FAILURE_DIRECTORY, `${testName.replace(/\W+/g, '-').slice(0, 100)}.png`);
  await page.screenshot({path: file});
  console.error(`Screen at the failure: ${file}`);
}

/**
 * Starts the app on a new device, signed in as `user` and synced, or as a visitor. Other options
 * go to `openDevice`. The device closes with the test, which fails on an uncaught page error.
 */
export async function openApp({user, password = TEST_PASSWORD, ...deviceOptions} = {}) {
  const app = await openDevice({
    browser,
    previewUrl: inject('previewUrl'),
    serverUrl: testServer.url,
    reducedMotion: 'reduce',
    ...deviceOptions,
  });
  onTestFinished(async ({task}) => {
    if (task.result?.state === 'fail') await saveFailureScreenshot(app.page, task.name);
    await app.close();
    if (app.pageErrors.length > 0) throw app.pageErrors[0];
  });

  if (user) await app.startSession({email: user.email, password});
  return app;
}
