import {fireEvent, screen} from '@testing-library/react-native';
import {buildPage, buildProduct} from '../../../../test/catalogBuilders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {CatalogScreen} from './CatalogScreen';

const PANEL = buildProduct({name: 'Halo 440', category: 'Panels'});
const BATTERY = buildProduct({name: 'Reserve 13', category: 'Batteries'});

function renderCatalog(productRoute = buildPage([PANEL, BATTERY])) {
  return renderWithProviders(CatalogScreen, {user: null, routes: {'GET /products': productRoute}});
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
