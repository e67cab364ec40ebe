import {DEVICE_PROFILES} from '../../dev/preview/deviceProfiles.js';
import {buildDevicePath} from '../../dev/preview/deviceSettings.js';
import {startFaultProxy} from '../../dev/proxy/startFaultProxy.js';
import {createLocators} from './createLocators.js';
import {createUserActions} from './createUserActions.js';

const ACTION_TIMEOUT_MS = 20_000;
const NAVIGATION_TIMEOUT_MS = 60_000;

/**
 * Starts the app on a simulated device with its own storage and its own proxy to `serverUrl`.
 * Other options, such as `colorScheme` and `timezoneId`, go to Playwright's `newContext`.
 */
export async function openDevice({
  browser,
  previewUrl,
  serverUrl,
  device = 'phone',
  platform,
  textScale,
  isOffline = false,
  ...contextOptions
}) {
  const {width, height} = DEVICE_PROFILES[device];
  const proxy = await startFaultProxy({targetUrl: serverUrl});
  const context = await browser.newContext({
    viewport: {width, height},
    locale: 'en-AU',
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error));
  const locators = createLocators(page);
  let isConnected = !isOffline;

  /** Starts the app again, keeping its storage and the connection state. */
  async function restartApp() {
    const settings = {apiUrl: proxy.url, device, platform, textScale, isConnected};
    await page.goto(`${previewUrl}${buildDevicePath(settings)}`);
    if (!(await page.evaluate(() => 'sunward' in window))) {
      throw new Error(`The app failed to load: ${pageErrors[0]?.stack}`);
    }
  }

  /** Runs `callback(adapters, argument)` in the page. Both values must be serialisable. */
  async function withAdapters(callback, argument) {
    const adapters = await page.evaluateHandle(() => window.sunward.adapters);
    return adapters.evaluate(callback, argument);
  }

  async function setOffline(shouldBeOffline) {
    isConnected = !shouldBeOffline;
    proxy.setMode(isConnected ? 'online' : 'offline');
    await withAdapters(({network}, value) => network.setConnected(value), isConnected);
  }

  /** Waits until the first pull has finished and the outbox is empty. */
  async function waitForSync() {
    await page.waitForFunction(() => {
      const {serverRecords, outbox} = window.sunward.getStore().getState();
      return serverRecords.lastSyncedAt && outbox.entries.length + outbox.uploads.length === 0;
    });
  }

  /** Signs in without the form, and waits for the user's records. */
  async function startSession({email, password}) {
    await page.evaluate(credentials => window.sunward.signIn(credentials), {email, password});
    await waitForSync();
  }

  async function closeDevice() {
    await context.close();
    await proxy.close();
  }

  if (isOffline) proxy.setMode('offline');
  try {
    await restartApp();
  } catch (error) {
    await closeDevice();
    throw error;
  }

  return {
    page,
    proxy,
    device,
    pageErrors,
    ...locators,
    ...createUserActions(locators),
    restart: restartApp,
    startSession,
    waitForSync,
    withAdapters,
    setOffline,
    setActive: isActive => withAdapters(({appState}, value) => appState.setActive(value), isActive),
    getOpenedUrls: () => withAdapters(({links}) => links.openedUrls),
    getState: () => page.evaluate(() => window.sunward.getStore().getState()),
    close: closeDevice,
  };
}
