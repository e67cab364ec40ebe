import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildUser} from '../../../../test/builders';
import {buildPage, buildProduct} from '../../../../test/catalogBuilders';
import {renderApp} from '../../../../test/renderApp';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {FORM_DRAFTS_NAME, selectStoredValue} from '../../../sync/storedValues';
import {selectRequests} from '../../requests/requestOutbox';
import {EnquiryFormScreen} from './EnquiryFormScreen';

const PRODUCT = buildProduct({name: 'Halo 440'});

async function renderForm(params, options) {
  const runtime = await renderWithProviders(EnquiryFormScreen, {
    user: null,
    params,
    routes: {'GET /products': buildPage([PRODUCT])},
    ...options,
  });
  await screen.findByRole('button', {name: /^Product/});
  return runtime;
}

function getDrafts(store, scope) {
  return selectStoredValue(store.getState(), scope, FORM_DRAFTS_NAME);
}

/** The save and the reset of the form follow the press asynchronously. */
async function submitForm(buttonLabel) {
  const button = screen.getByRole('button', {name: buttonLabel});
  await act(async () => fireEvent.press(button));
}

function fillContactFields() {
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ann Park');
  fireEvent.changeText(screen.getByLabelText('Phone'), '0491 570 156');
}

test('queues a quote request with its product and the prefilled message', async () => {
  const {store} = await renderForm({kind: 'quote', productId: PRODUCT.id, message: '6.6 kW'});
  fillContactFields();
  fireEvent.changeText(screen.getByLabelText('Site postcode'), '0800');

  await submitForm('Send quote request');

  await waitFor(() => expect(selectRequests(store.getState())).toHaveLength(1));
  expect(selectRequests(store.getState())[0].fields).toEqual({
    kind: 'quote',
    name: 'Ann Park',
    phone: '+61491570156',
    email: null,
    message: '6.6 kW',
    productId: PRODUCT.id,
    productName: 'Halo 440',
    quantity: 1,
    postcode: '0800',
  });
});

test('shows every missing field of a quote request at once', async () => {
  await renderForm({kind: 'quote'});

  await submitForm('Send quote request');

  expect(await screen.findByText('Add your name')).toBeOnTheScreen();
  expect(screen.getByText('Add a phone or email')).toBeOnTheScreen();
  expect(screen.getByText('Add the site postcode')).toBeOnTheScreen();
});

test('keeps the typed text when the device cannot store the request', async () => {
  const {adapters} = await renderForm({kind: 'enquiry'});
  fillContactFields();
  adapters.keyValueStorage.setWritesFailing(true);

  await submitForm('Send enquiry');

  expect(await screen.findByText(/^Could not save on this device/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ann Park');
});

test("removes a visitor's draft once the request is queued", async () => {
  const {store} = await renderApp({user: null});
  fireEvent.press(await screen.findByRole('button', {name: 'Send an enquiry'}));
  await screen.findByLabelText('Name');
  fillContactFields();
  await waitFor(() => expect(getDrafts(store, 'device')).toHaveProperty('request enquiry'));

  await submitForm('Send enquiry');

  await screen.findByText('Saved, not sent yet');
  await waitFor(() => expect(getDrafts(store, 'device')).toEqual({}));
});

test("stores a user's draft for a customer outside the scope that visitors read", async () => {
  const {store} = await renderForm({kind: 'enquiry'}, {user: buildUser()});

  fillContactFields();

  await waitFor(() => expect(getDrafts(store, 'user')).toHaveProperty('request enquiry'));
  expect(getDrafts(store, 'device')).toBeUndefined();
});

test('a US device that has never reached the server sends a local phone as typed', async () => {
  const {store} = await renderForm(
    {kind: 'enquiry'},
    {
      organization: {},
      beforeLaunch: ({locale}) => jest.spyOn(locale, 'getRegion').mockReturnValue('US'),
    },
  );
  fillContactFields();

  await submitForm('Send enquiry');

  await waitFor(() => expect(selectRequests(store.getState())).toHaveLength(1));
  expect(selectRequests(store.getState())[0].fields.phone).toBe('0491 570 156');
});
