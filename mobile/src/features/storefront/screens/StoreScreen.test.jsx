import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {buildOrganization} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {StoreScreen} from './StoreScreen';

const ORGANIZATION = buildOrganization({storeUrl: 'https://store.example.com'});

const getWebView = () => screen.getByTestId('web-view', {includeHiddenElements: true});

function renderStore(options) {
  return renderWithProviders(StoreScreen, {user: null, organization: ORGANIZATION, ...options});
}

async function followLink(adapters, url) {
  const {shouldLoadUrl} = screen.UNSAFE_getByType(adapters.WebView).props;
  return act(async () => shouldLoadUrl(url));
}

test('says that the store is unavailable offline', async () => {
  await renderStore({isOffline: true});

  expect(screen.getByText('Store unavailable offline')).toBeOnTheScreen();
});

test('says that the store is unavailable offline on a device that has never reached the server', async () => {
  await renderStore({organization: {}, isOffline: true});

  expect(screen.getByText('Store unavailable offline')).toBeOnTheScreen();
});

test('a retry fetches the address of the store after a first launch on weak signal', async () => {
  const {api} = await renderStore({
    organization: {},
    beforeRender: runtime => delete runtime.api.routes['GET /organization'],
  });
  const retryButton = await screen.findByRole('button', {name: 'Try again'});
  api.routes['GET /organization'] = ORGANIZATION;

  fireEvent.press(retryButton);

  expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
});

test('a visitor can open Sign In', async () => {
  const {navigationActions} = await renderStore();

  fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));

  expect(navigationActions).toMatchObject([{payload: {name: 'SignIn'}}]);
});

test('a closed store leads to the catalog', async () => {
  const {navigationActions} = await renderStore({
    organization: buildOrganization({storeUrl: null}),
  });

  fireEvent.press(screen.getByRole('button', {name: 'Browse the catalog'}));

  expect(navigationActions).toMatchObject([{payload: {name: 'Tabs', params: {screen: 'Catalog'}}}]);
});

test('a page that failed offline loads again when the network returns', async () => {
  const {adapters} = await renderStore({isOffline: true});
  fireEvent(getWebView(), 'error', new Error('No network'));

  await act(async () => adapters.network.setConnected(true));

  expect(screen.getByRole('progressbar', {name: 'Loading the page'})).toBeOnTheScreen();
});

test('shows a load error', async () => {
  await renderStore();

  fireEvent(getWebView(), 'error', new Error('status 500'));

  expect(screen.getByText('Store did not load')).toBeOnTheScreen();
});

test('enables only the directions in which the history goes on', async () => {
  await renderStore();

  fireEvent(getWebView(), 'navigationChange', {canGoBack: true, canGoForward: false});

  expect(screen.getByRole('button', {name: 'Previous page'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Next page'})).toBeDisabled();
});

test("takes Android's back button while there is an earlier page", async () => {
  await renderStore();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  fireEvent(getWebView(), 'navigationChange', {canGoBack: true, canGoForward: false});
  const [, handleBackPress] = addListener.mock.lastCall;

  expect(await act(async () => handleBackPress())).toBe(true);
});

test.each(['tel:+611300975707', 'mailto:store@example.com'])(
  'hands %s to the system',
  async url => {
    const {adapters} = await renderStore();

    expect(await followLink(adapters, url)).toBe(false);
    expect(adapters.links.openedUrls).toEqual([url]);
  },
);

test.each([
  'intent://scan',
  'file:///notes.txt',
  'sms:+61491570156',
  'https://store.example.com@other.example',
  'http://localhost:4000@other.example/',
])('refuses %s', async url => {
  const {adapters} = await renderStore();

  expect(await followLink(adapters, url)).toBe(false);
  expect(adapters.links.openedUrls).toEqual([]);
});

test('loads a web page with an email in its query', async () => {
  const {adapters} = await renderStore();

  expect(await followLink(adapters, 'https://store.example.com?to=ann@example.com')).toBe(true);
});

test('names the host of a page on another site', async () => {
  await renderStore();

  fireEvent(getWebView(), 'navigationChange', {url: 'https://pay.example.net/checkout'});

  expect(screen.getByText(/pay\.example\.net/)).toBeOnTheScreen();
});

test("does not report the store's www host as another site", async () => {
  await renderStore();

  fireEvent(getWebView(), 'navigationChange', {url: 'https://www.store.example.com/cart'});

  expect(screen.queryByText(/Another site/)).toBeNull();
});
