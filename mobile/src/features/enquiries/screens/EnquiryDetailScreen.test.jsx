import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildEnquiry} from '../../../../test/buildEnquiry';
import {buildLead, buildUser} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {EnquiryDetailScreen} from './EnquiryDetailScreen';

const ENQUIRY_ID = '00000000-0000-4000-8000-000000000001';
const PATH = `/enquiries/${ENQUIRY_ID}`;

function buildRefusal(status, code, message) {
  return {status, body: {error: {code, message}}};
}

function renderEnquiry(route, {role = 'manager', records} = {}) {
  return renderWithProviders(EnquiryDetailScreen, {
    user: buildUser({role}),
    params: {enquiryId: ENQUIRY_ID},
    records,
    routes: {[`GET ${PATH}`]: route},
  });
}

test('shows "Record not available" for an unknown id', async () => {
  await renderEnquiry(() => buildRefusal(404, 'not_found', 'Record not available'));

  expect(await screen.findByText('Record not available')).toBeOnTheScreen();
});

test('shows "Record not available" to a rep', async () => {
  await renderEnquiry(buildEnquiry({id: ENQUIRY_ID}), {role: 'rep'});

  expect(await screen.findByText('Record not available')).toBeOnTheScreen();
});

test('points out the team member who already has the contact', async () => {
  const phone = '+61491579212';
  await renderEnquiry(buildEnquiry({id: ENQUIRY_ID, phone}), {
    records: {leads: [buildLead({phone})]},
  });

  fireEvent.press(await screen.findByRole('button', {name: 'Convert to lead'}));

  expect(await screen.findByText('Manager · Already has this contact')).toBeOnTheScreen();
});

test('shows the outcome when another manager converted first', async () => {
  const {api} = await renderEnquiry(buildEnquiry({id: ENQUIRY_ID}));
  fireEvent.press(await screen.findByRole('button', {name: 'Convert to lead'}));
  api.routes[`GET ${PATH}`] = buildEnquiry({id: ENQUIRY_ID, status: 'converted'});
  api.routes[`POST ${PATH}/convert`] = () =>
    buildRefusal(409, 'conflict', 'This enquiry is already a lead');

  fireEvent.press(await screen.findByRole('radio', {name: /^Mia Chen/}));

  expect(await screen.findByText('This enquiry is already a lead')).toBeOnTheScreen();
  expect(await screen.findByText('Converted')).toBeOnTheScreen();
});

test('says so when closing fails', async () => {
  await renderEnquiry(buildEnquiry({id: ENQUIRY_ID}));

  fireEvent.press(await screen.findByRole('button', {name: 'Close enquiry'}));

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('disables converting while offline', async () => {
  const {adapters} = await renderEnquiry(buildEnquiry({id: ENQUIRY_ID}));
  await screen.findByText('Please call me');

  act(() => adapters.network.setConnected(false));

  expect(screen.getByRole('button', {name: 'Convert to lead'})).toBeDisabled();
});
