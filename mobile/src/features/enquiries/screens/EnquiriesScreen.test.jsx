import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {subHours} from 'date-fns';
import {buildEnquiry} from '../../../../test/buildEnquiry';
import {buildLead, buildUser} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {EnquiriesScreen} from './EnquiriesScreen';

function renderQueue(enquiries, {records} = {}) {
  return renderWithProviders(EnquiriesScreen, {
    user: buildUser({role: 'manager'}),
    records,
    routes: {
      'GET /enquiries': ({query}) => ({
        body: {items: enquiries.filter(({status}) => status === query.status), nextCursor: null},
      }),
    },
  });
}

test('shows how long an open enquiry has waited', async () => {
  await renderQueue([buildEnquiry({createdAt: subHours(new Date(), 50).toISOString()})]);

  expect(await screen.findByText('Waiting 2 days')).toBeOnTheScreen();
});

test('marks a contact who is already a lead', async () => {
  const leads = [buildLead({email: 'Hannah@Example.com'})];
  await renderQueue([buildEnquiry({email: 'hannah@example.com'})], {records: {leads}});

  expect(await screen.findByText('Already a lead')).toBeOnTheScreen();
});

test('does not match a contact and a lead that both lack an email', async () => {
  const leads = [buildLead({phone: '+61491570156', email: null})];
  await renderQueue([buildEnquiry({phone: '+61491579212', email: null})], {records: {leads}});

  await screen.findByText('Hannah Brooks');
  expect(screen.queryByText('Already a lead')).toBeNull();
});

test('calls the contact from their row', async () => {
  const {adapters} = await renderQueue([buildEnquiry()]);

  fireEvent.press(await screen.findByRole('button', {name: 'Call Hannah Brooks'}));

  await waitFor(() => expect(adapters.links.openedUrls).toEqual(['tel:+61491579212']));
});

test('emails a contact without a phone from their row', async () => {
  const {adapters} = await renderQueue([buildEnquiry({phone: null, email: 'hannah@example.com'})]);

  fireEvent.press(await screen.findByRole('button', {name: 'Email Hannah Brooks'}));

  await waitFor(() => expect(adapters.links.openedUrls).toEqual(['mailto:hannah@example.com']));
});

test('lists closed enquiries under their own tab', async () => {
  await renderQueue([buildEnquiry({status: 'closed', name: 'Colin Webb'})]);
  await screen.findByText('No one is waiting');

  fireEvent.press(screen.getByRole('tab', {name: 'Closed'}));

  expect(await screen.findByText('Colin Webb')).toBeOnTheScreen();
});
