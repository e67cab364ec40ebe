import {randomUUID} from 'node:crypto';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildDeal, buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {selectRecords} from '../../../sync/recordSelectors';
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

describe('an unsaved note', () => {
  async function removeWhileTyping(recordTypes) {
    const {store} = await renderDeal();
    fireEvent.press(screen.getByRole('button', {name: 'Log activity'}));
    fireEvent.changeText(await screen.findByLabelText('What happened'), 'Wants a battery');
    const removals = recordTypes.map(type => ({
      type,
      id: selectRecords(store.getState(), type)[0].id,
    }));
    const receivedAt = new Date().toISOString();
    await act(() => store.dispatch(pageReceived({changes: {}, removals, receivedAt})));
  }

  test('stays readable when the deal leaves the device', async () => {
    await removeWhileTyping(['deals']);

    expect(await screen.findByText('Wants a battery')).toBeOnTheScreen();
  });

  test('can be saved on a new lead when the lead leaves too', async () => {
    await removeWhileTyping(['deals', 'leads']);

    expect(await screen.findByRole('button', {name: 'Save as new lead'})).toBeOnTheScreen();
  });
});
