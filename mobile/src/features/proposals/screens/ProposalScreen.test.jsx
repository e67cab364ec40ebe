import {randomUUID} from 'node:crypto';
import {act, fireEvent, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {buildDeal, buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {buildProposal, buildSolarSettings} from '../../../../test/solarBuilders';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {pageReceived} from '../../../sync/syncActions';
import {selectProductsFetchedAt} from '../../catalog/api';
import {ProposalScreen} from './ProposalScreen';

const PRODUCT = {id: randomUUID(), name: 'Current 8', category: 'Inverters', imagePaths: []};

async function renderProposal({dealValues, ...values} = {}) {
  const lead = buildLead();
  const deal = buildDeal({lead, ...dealValues});
  const proposal = buildProposal({deal, ...values});
  const {store} = await renderWithProviders(ProposalScreen, {
    params: {dealId: deal.id},
    records: {
      leads: [lead],
      deals: [deal],
      proposals: [proposal],
      productPrices: [{id: PRODUCT.id, price: 245000}],
    },
    routes: {
      'GET /solar-settings': buildSolarSettings(),
      'GET /products': {items: [PRODUCT], nextCursor: null},
    },
  });

  await waitFor(() => expect(selectProductsFetchedAt(store.getState())).toBeDefined());

  async function receiveChange(fields) {
    const changes = {proposals: [{...proposal, ...fields, updatedAt: '2999-01-01T00:00:00.000Z'}]};
    await act(async () =>
      store.dispatch(pageReceived({changes, cursor: 'next', receivedAt: null})),
    );
  }

  async function removeDeal() {
    const removals = ['deals', 'proposals'].map(type => ({type, id: deal.id}));
    await act(() => store.dispatch(pageReceived({changes: {}, removals})));
  }

  async function saveForm() {
    fireEvent.press(await screen.findByRole('button', {name: 'Save proposal'}));
    // The stub drops the write, so the device goes offline with it queued.
    await screen.findByText('Offline');
    return selectOutboxEntries(store.getState())[0];
  }

  return {proposal, receiveChange, removeDeal, saveForm};
}

test('queues only the edited field', async () => {
  const {saveForm} = await renderProposal();

  await fireEventAsync.changeText(screen.getByLabelText('Discount'), '50.25');

  expect((await saveForm()).fields).toEqual({discount: 5025});
});

test('shows a synced change while nothing is edited', async () => {
  const {receiveChange} = await renderProposal();

  await receiveChange({discount: 85000});

  expect(await screen.findByText('$1,100')).toBeOnTheScreen();
});

test('keeps its precondition when a change arrives during an edit', async () => {
  const {proposal, receiveChange, saveForm} = await renderProposal();
  await fireEventAsync.changeText(screen.getByLabelText('Discount'), '50');
  await screen.findByRole('button', {name: 'Save proposal'});

  await receiveChange({discount: 85000});

  expect((await saveForm()).baseUpdatedAt).toBe(proposal.updatedAt);
});

test('queues an edit that was typed before the deal left the device', async () => {
  const {removeDeal, saveForm} = await renderProposal();
  await fireEventAsync.changeText(screen.getByLabelText('Discount'), '50');
  await screen.findByRole('button', {name: 'Save proposal'});

  await removeDeal();

  expect((await saveForm()).fields).toEqual({discount: 5000});
});

test("offers the organisation's tax rate when the proposal has an older one", async () => {
  const {saveForm} = await renderProposal({taxPercent: 5});

  fireEvent.press(await screen.findByRole('button', {name: 'Use the current tax rate of 10%'}));

  expect((await saveForm()).fields).toEqual({taxPercent: 10});
});

test('mentions no draft when there is none', async () => {
  await renderProposal();

  expect(screen.queryByText(/draft/)).toBeNull();
});

test('removes an item', async () => {
  const {saveForm} = await renderProposal();

  fireEvent.press(screen.getByText('Halo 440'));
  fireEvent.press(await screen.findByRole('button', {name: 'Remove'}));

  expect((await saveForm()).fields).toEqual({lines: []});
});

describe('an item with an edited field', () => {
  async function editItem() {
    await renderProposal();
    fireEvent.press(screen.getByText('Halo 440'));
    await fireEventAsync.changeText(await screen.findByLabelText('Description'), 'Halo 450');
    await screen.findByRole('button', {name: 'Discard'});
  }

  test('cannot be dismissed', async () => {
    await editItem();

    expect(screen.getByRole('button', {name: 'Close'})).toBeDisabled();
  });

  test('keeps its description after Discard', async () => {
    await editItem();

    fireEvent.press(screen.getByRole('button', {name: 'Discard'}));

    await waitFor(() => expect(screen.queryByLabelText('Description')).toBeNull());
    expect(screen.getByText('Halo 440')).toBeOnTheScreen();
  });
});

test('offers a product at its price', async () => {
  await renderProposal();

  fireEvent.press(await screen.findByRole('button', {name: 'Add a product'}));

  expect(await screen.findByText('Inverters · $2,450')).toBeOnTheScreen();
});

describe("a deal in a currency other than the organisation's", () => {
  const dealValues = {currency: 'JPY'};

  test('shows its total in that currency', async () => {
    await renderProposal({dealValues});

    expect(await screen.findByText(/^(JPY\s|¥)203,500$/)).toBeOnTheScreen();
  });

  test('reads a discount in that currency', async () => {
    const {saveForm} = await renderProposal({dealValues});

    await fireEventAsync.changeText(screen.getByLabelText('Discount'), '500');

    expect((await saveForm()).fields).toEqual({discount: 500});
  });

  test('reads a unit price in that currency', async () => {
    const {saveForm} = await renderProposal({dealValues});

    fireEvent.press(screen.getByText('Halo 440'));
    await fireEventAsync.changeText(await screen.findByLabelText('Unit price'), '19000');
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect((await saveForm()).fields.lines[0].unitPrice).toBe(19000);
  });

  test('takes no price from the catalog', async () => {
    await renderProposal({dealValues});

    fireEvent.press(await screen.findByRole('button', {name: 'Add a product'}));

    expect(await screen.findByText('Inverters · No price')).toBeOnTheScreen();
  });
});
