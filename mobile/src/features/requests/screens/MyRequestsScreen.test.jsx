import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../../../../test/renderApp';
import {selectRequests} from '../requestOutbox';

/** Without a `response`, the server drops the request. */
async function sendEnquiry(response) {
  const routes = response ? {'POST /enquiries': () => response} : {};
  const runtime = await renderApp({user: null, routes});
  fireEvent.press(await screen.findByRole('button', {name: 'Send an enquiry'}));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Ann Park');
  fireEvent.changeText(screen.getByLabelText('Email'), 'ann@example.com');
  fireEvent.press(screen.getByRole('button', {name: 'Send enquiry'}));
  return runtime;
}

test('a rate-limited request is listed as saved', async () => {
  await sendEnquiry({status: 429, body: {error: {code: 'rate_limited', message: 'Too many'}}});
  await screen.findByText(/^Our system is busy/);

  fireEvent.press(screen.getByRole('button', {name: 'My requests'}));

  expect(await screen.findByText('General request')).toBeOnTheScreen();
  expect(screen.getByText('Saved, not sent yet')).toBeOnTheScreen();
});

test('a visitor removes a sent request from the device', async () => {
  const {store} = await sendEnquiry({status: 201, body: {reference: 'K7RW-4H2X'}});

  fireEvent.press(await screen.findByRole('button', {name: 'Remove request'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Remove'}));

  await waitFor(() => expect(selectRequests(store.getState())).toEqual([]));
});

test('a request with no reply counts as offline although the device has a network', async () => {
  await sendEnquiry();
  await screen.findByText(/^The app will send it/);

  fireEvent.press(screen.getByRole('button', {name: 'My requests'}));

  expect(await screen.findByText(/1 request will be sent later/)).toBeOnTheScreen();
});
