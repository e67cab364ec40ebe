import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildPage, buildProduct, buildResource} from '../../../../test/catalogBuilders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {setWindowSize} from '../../../../test/setWindowSize';
import {ProductDetailScreen} from './ProductDetailScreen';

function renderDetail(product, {products = [product], resources = []} = {}) {
  return renderWithProviders(ProductDetailScreen, {
    user: null,
    params: {productId: product.id},
    routes: {'GET /products': buildPage(products), 'GET /resources': buildPage(resources)},
  });
}

test('lists the specs in their stored order', async () => {
  await renderDetail(
    buildProduct({specs: {Warranty: '25 years', Cells: 'N-type', Power: '440 W'}}),
  );

  const names = await screen.findAllByText(/^(Cells|Power|Warranty)$/);

  expect(names.map(name => name.props.children)).toEqual(['Warranty', 'Cells', 'Power']);
});

test('lists the documents that are named after the product', async () => {
  const resources = ['Halo 440 datasheet', 'Reserve 13 datasheet'].map(title =>
    buildResource({title}),
  );

  await renderDetail(buildProduct({name: 'Halo 440'}), {resources});

  expect(await screen.findByText('Halo 440 datasheet')).toBeOnTheScreen();
  expect(screen.queryByText('Reserve 13 datasheet')).toBeNull();
});

test('repeats a name that the header of a phone truncates', async () => {
  const name = 'Halo 440 bifacial all-black photovoltaic module';

  await renderDetail(buildProduct({name}));

  expect(await screen.findAllByText(name)).toHaveLength(2);
});

test('an enlarged image stays open when a tablet rotates', async () => {
  setWindowSize('tablet-portrait');
  const {api} = await renderDetail(buildProduct({imagePaths: ['/media/halo.jpg']}));
  api.routes['GET /media/halo.jpg'] = 'image';
  fireEvent.press(await screen.findByRole('button', {name: /enlarge$/}));
  await screen.findByRole('button', {name: 'Close photo'});

  act(() => setWindowSize('tablet'));

  expect(screen.getByRole('button', {name: 'Close photo'})).toBeOnTheScreen();
});

test('says when the product has left the catalog', async () => {
  await renderDetail(buildProduct(), {products: []});

  expect(await screen.findByText('This product is no longer listed')).toBeOnTheScreen();
});

test('offers the other products of the same category', async () => {
  const product = buildProduct({name: 'Halo 440', category: 'Panels'});
  const otherPanel = buildProduct({name: 'Eclipse 415', category: 'Panels'});
  const battery = buildProduct({name: 'Reserve 13', category: 'Batteries'});

  await renderDetail(product, {products: [product, otherPanel, battery]});

  expect(await screen.findByRole('button', {name: /Eclipse 415/})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Halo 440|Reserve 13/})).toBeNull();
});
