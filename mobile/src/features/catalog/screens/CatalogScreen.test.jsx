import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildOrganization} from '../../../../test/builders';
import {buildPage, buildProduct} from '../../../../test/catalogBuilders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {selectOrganization} from '../../organization/organization';
import {CatalogScreen} from './CatalogScreen';

const PANEL = buildProduct({name: 'Halo 440', category: 'Panels'});
const BATTERY = buildProduct({name: 'Reserve 13', category: 'Batteries'});

function renderCatalog(productRoute = buildPage([PANEL, BATTERY])) {
  return renderWithProviders(CatalogScreen, {user: null, routes: {'GET /products': productRoute}});
}

async function resumeApp({appState}) {
  await act(async () => appState.setActive(false));
  await act(async () => appState.setActive(true));
}

test('shows the products of every page', async () => {
  await renderCatalog(({query}) => ({
    body: query.cursor ? buildPage([BATTERY]) : {items: [PANEL], nextCursor: 'second'},
  }));

  expect(await screen.findByText('Reserve 13')).toBeOnTheScreen();
  expect(screen.getByText('Halo 440')).toBeOnTheScreen();
});

test('a category chip hides the other categories', async () => {
  await renderCatalog();
  // The product's card, further down, also names its category.
  const [chip] = await screen.findAllByRole('button', {name: 'Batteries'});

  fireEvent.press(chip);

  expect(screen.getByText('Reserve 13')).toBeOnTheScreen();
  expect(screen.queryByText('Halo 440')).toBeNull();
});

test('a search without a match offers all products again', async () => {
  await renderCatalog();
  fireEvent.changeText(await screen.findByRole('searchbox'), 'turbine');

  fireEvent.press(screen.getByRole('button', {name: 'Show all products'}));

  expect(await screen.findByText('Halo 440')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const {api} = await renderCatalog(() => ({status: 503}));
  const retryButton = await screen.findByRole('button', {name: 'Try again'});
  api.routes['GET /products'] = buildPage([PANEL]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Halo 440')).toBeOnTheScreen();
});

test('an empty catalog offers a general enquiry', async () => {
  const {navigationActions} = await renderCatalog(buildPage([]));

  fireEvent.press(await screen.findByRole('button', {name: 'Ask a question'}));

  expect(navigationActions).toMatchObject([
    {payload: {name: 'EnquiryForm', params: {kind: 'enquiry'}}},
  ]);
});

test("reads a captive portal's page as no connection", async () => {
  await renderCatalog('<html>Sign in to this network</html>');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('shows a new product when the app returns to the foreground', async () => {
  const {adapters, api} = await renderCatalog(buildPage([PANEL]));
  await screen.findByText('Halo 440');
  api.routes['GET /products'] = buildPage([PANEL, BATTERY]);

  await resumeApp(adapters);

  expect(await screen.findByText('Reserve 13')).toBeOnTheScreen();
});

test('tells a visitor on weak signal that the products are offline copies', async () => {
  const {adapters, api} = await renderCatalog();
  await screen.findByText('Halo 440');
  delete api.routes['GET /products'];

  await resumeApp(adapters);

  expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Halo 440')).toBeOnTheScreen();
});

test('a refresh downloads an image that failed before', async () => {
  const product = buildProduct({imagePaths: ['/media/halo.jpg']});
  const {adapters, api} = await renderCatalog(buildPage([product]));
  await screen.findByTestId('product-image-placeholder', {includeHiddenElements: true});
  api.routes['GET /media/halo.jpg'] = 'image';

  await resumeApp(adapters);

  await waitFor(() => expect(adapters.files.listPaths()).toEqual(['downloads/public/halo.jpg']));
});

test('a retry of a first launch without signal also fetches the store URL', async () => {
  const {api, store} = await renderWithProviders(CatalogScreen, {user: null, organization: {}});
  const retryButton = await screen.findByRole('button', {name: 'Try again'});
  api.routes['GET /organization'] = buildOrganization({storeUrl: 'https://store.example.com'});
  api.routes['GET /products'] = buildPage([PANEL]);

  fireEvent.press(retryButton);

  await waitFor(() =>
    expect(selectOrganization(store.getState()).storeUrl).toBe('https://store.example.com'),
  );
});
