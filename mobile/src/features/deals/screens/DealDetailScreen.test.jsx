import {randomUUID} from 'node:crypto';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildDeal, buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {pageReceived} from '../../../sync/syncActions';
import {DealDetailScreen} from './DealDetailScreen';

function renderDeal(dealValues, {isLeadVisible = true} = {}) {
  const lead = buildLead();
  const deal = buildDeal({lead, ...dealValues});
  return renderWithProviders(DealDetailScreen, {
    params: {dealId: deal.id},
    records: {leads: isLeadVisible ? [lead] : [], deals: [deal]},
    isOffline: true,
  });
}

test('adds a move to the stage history with who made it', async () => {
  await renderDeal({stage: 'prospect'});

  fireEvent.press(await screen.findByRole('button', {name: 'Move to Site survey'}));

  expect(await screen.findByText('From Prospect · Mia Chen')).toBeOnTheScreen();
});

test('moves one stage on a double tap', async () => {
  const {store} = await renderDeal({stage: 'prospect'});
  const button = await screen.findByRole('button', {name: 'Move to Site survey'});

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByRole('button', {name: 'Move to Proposal'});
  expect(selectOutboxEntries(store.getState())).toHaveLength(1);
});

test('drops the reason when a lost deal reopens', async () => {
  const closedAt = new Date().toISOString();
  await renderDeal({stage: 'lost', probability: 0, lostReason: 'Price', closedAt});

  fireEvent.press(await screen.findByRole('button', {name: 'Reopen deal'}));
  fireEvent.press(await screen.findByRole('radio', {name: /^Proposal/}));

  await screen.findByRole('button', {name: 'Move to Negotiation'});
  expect(screen.queryByText('Price')).toBeNull();
});

test('calls the linked lead', async () => {
  const {adapters} = await renderDeal();
  const openUrl = jest.spyOn(adapters.links, 'openUrl');

  fireEvent.press(await screen.findByRole('button', {name: 'Call Tom Whelan'}));

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith('tel:+61491570156'));
});

test('says that a lead outside the scope belongs to someone else', async () => {
  await renderDeal({}, {isLeadVisible: false});

  expect(await screen.findByText('This lead belongs to someone else')).toBeOnTheScreen();
});

test('says that an unknown deal is not available', async () => {
  await renderWithProviders(DealDetailScreen, {params: {dealId: randomUUID()}});

  expect(await screen.findByText('Record not available')).toBeOnTheScreen();
});

test('shows an unsaved note when the deal leaves the device', async () => {
  const id = randomUUID();
  const {store} = await renderDeal({id});
  fireEvent.press(screen.getByRole('button', {name: 'Log activity'}));
  fireEvent.changeText(await screen.findByLabelText('What happened'), 'Wants a battery');

  await act(() => store.dispatch(pageReceived({changes: {}, removals: [{type: 'deals', id}]})));

  expect(await screen.findByText('Wants a battery')).toBeOnTheScreen();
});
