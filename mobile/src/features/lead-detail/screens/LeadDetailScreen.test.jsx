import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {pageReceived} from '../../../sync/syncActions';
import {saveDraft} from '../../forms/formDrafts';
import {LeadDetailScreen} from './LeadDetailScreen';

function renderLead(values) {
  const lead = buildLead({phone: '+61491570156', ...values});
  return renderWithProviders(LeadDetailScreen, {
    params: {leadId: lead.id},
    records: {leads: [lead]},
  });
}

test.each([
  ['Call', 'tel:+61491570156'],
  ['Text', 'sms:+61491570156'],
  ['Email', 'mailto:ann%3Fcc%3Dx@example.com'],
])('%s opens %s', async (name, expectedUrl) => {
  const {adapters} = await renderLead({email: 'ann?cc=x@example.com'});

  fireEvent.press(screen.getByRole('button', {name}));

  await waitFor(() => expect(adapters.links.openedUrls).toEqual([expectedUrl]));
});

test('shows the number when the device has no dialer', async () => {
  const {adapters} = await renderLead();
  adapters.links.setDialerAvailable(false);

  fireEvent.press(screen.getByRole('button', {name: 'Call'}));

  expect(
    await screen.findByText('This device cannot make calls. The number is 0491 570 156'),
  ).toBeOnTheScreen();
});

test('marks a past follow-up as overdue', async () => {
  await renderLead({nextFollowUpAt: '2020-01-01T00:00:00.000Z'});

  expect(screen.getByText('Follow-up overdue')).toBeOnTheScreen();
});

test('Done clears the follow-up', async () => {
  await renderLead({nextFollowUpAt: '2020-01-01T00:00:00.000Z'});

  await act(async () => fireEvent.press(screen.getByRole('button', {name: 'Done'})));

  // The sheet that asks for the next follow-up now covers the screen.
  expect(
    await screen.findByText('No follow-up planned', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('says so when the lead is not on the device', async () => {
  await renderWithProviders(LeadDetailScreen, {params: {leadId: buildLead().id}});

  expect(screen.getByText('Record not available')).toBeOnTheScreen();
});

test('shows an unsaved note when the lead leaves the device', async () => {
  const lead = buildLead();
  const {store} = await renderLead(lead);
  fireEvent.press(screen.getByRole('button', {name: 'Log activity'}));
  fireEvent.changeText(await screen.findByLabelText('What happened'), 'Wants a battery');
  const removals = [{type: 'leads', id: lead.id}];

  act(() => store.dispatch(pageReceived({changes: {}, removals, receivedAt: lead.updatedAt})));

  expect(await screen.findByText('Wants a battery')).toBeOnTheScreen();
});

test('shows a stored note that holds no copy of its missing lead', async () => {
  const leadId = buildLead().id;
  const {store} = await renderWithProviders(LeadDetailScreen, {params: {leadId}});
  const draft = {values: {text: 'Wants a battery'}, baseValues: {text: ''}};

  await act(() => store.dispatch(saveDraft(`new activity ${leadId}`, draft)));

  expect(screen.getByText('Wants a battery')).toBeOnTheScreen();
});
