import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {selectProductsFetchedAt} from '../catalog/api';
import {ProductEditorScreen} from './screens/ProductEditorScreen';
import {ResourceEditorScreen} from './screens/ResourceEditorScreen';

const PDF_PATH = '/media/6f1b1c1e-0000-4000-8000-000000000001.pdf';
const PRODUCT = {
  id: 'aurora',
  name: 'Aurora 440 W',
  category: 'Panels',
  description: '',
  specs: {Power: '440 W', Weight: '21 kg'},
  imagePaths: [],
  videoUrls: [],
};

async function renderProductEditor(routes) {
  const runtime = await renderWithProviders(ProductEditorScreen, {
    params: {productId: 'aurora'},
    routes: {'GET /products': {items: [PRODUCT]}, 'GET /products/aurora': PRODUCT, ...routes},
  });
  await waitFor(() => expect(selectProductsFetchedAt(runtime.store.getState())).toBeDefined());
  return runtime;
}

const pressButton = async name => userEvent.press(await screen.findByRole('button', {name}));
const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

function waitForPatch(api) {
  return waitFor(() => api.requests.find(request => request.method === 'PATCH').body);
}

test('a moved spec is saved in its new position', async () => {
  const {api} = await renderProductEditor({'PATCH /admin/products/aurora': PRODUCT});
  await pressButton('Move spec 2 up');

  await pressButton('Save product');

  expect(Object.keys((await waitForPatch(api)).specs)).toEqual(['Weight', 'Power']);
});

test('a typed price is sent alone, in minor units', async () => {
  const {api} = await renderProductEditor({'PATCH /admin/products/aurora': PRODUCT});
  await fillField('Price before tax', '289.50');

  await pressButton('Save product');

  expect(await waitForPatch(api)).toEqual({price: 28950});
});

test('a repeated spec name is refused beside its field', async () => {
  await renderProductEditor();
  await fillField('Spec 2 name', 'Power');

  await pressButton('Save product');

  expect(await screen.findByText('Another spec has this name')).toBeOnTheScreen();
});

test('a save without a connection keeps what was typed', async () => {
  await renderProductEditor();
  await fillField('Name', 'Aurora 450 W');

  await pressButton('Save product');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aurora 450 W');
});

test('a file over the limit is refused before any upload', async () => {
  const {adapters, api} = await renderWithProviders(ResourceEditorScreen);
  adapters.documentPicker.setNextFile(new File([new Uint8Array(31 * 1024 * 1024)], 'big.pdf'));

  await pressButton('Upload a file');

  expect(await screen.findByText('big.pdf is too large. Use PDF, under 30 MB.')).toBeOnTheScreen();
  expect(api.requests.filter(request => request.method === 'POST')).toEqual([]);
});

test('choosing another type clears the upload error', async () => {
  const {adapters} = await renderWithProviders(ResourceEditorScreen);
  adapters.documentPicker.setNextFile(new File([new Uint8Array(31 * 1024 * 1024)], 'big.mp4'));
  await pressButton('Upload a file');
  await screen.findByText(/big.mp4 is too large/);

  await userEvent.press(screen.getByRole('radio', {name: 'Video'}));

  expect(screen.queryByText(/big.mp4 is too large/)).toBeNull();
});

test('the reason that an uploaded file is refused appears beside it', async () => {
  const resource = {id: 'guide', title: 'Guide', group: 'products', kind: 'pdf', public: false};
  await renderWithProviders(ResourceEditorScreen, {
    params: {resource: {...resource, url: PDF_PATH}},
  });
  await userEvent.press(await screen.findByRole('radio', {name: 'Web page'}));

  await pressButton('Save resource');

  expect(await screen.findByText('Enter a link that starts with https://')).toBeOnTheScreen();
});

test('a resource link must be http(s)', async () => {
  await renderWithProviders(ResourceEditorScreen);
  await fillField('Or a link', 'ftp://example.com/guide.pdf');

  await pressButton('Save resource');

  expect(await screen.findByText(/link that starts with https:/)).toBeOnTheScreen();
});
