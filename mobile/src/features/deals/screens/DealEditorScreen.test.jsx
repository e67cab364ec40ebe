import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {buildDeal, buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {selectRecords} from '../../../sync/recordSelectors';
import {pageReceived} from '../../../sync/syncActions';
import {selectSuggestedValue} from '../dealSuggestions';
import {DealEditorScreen} from './DealEditorScreen';

function renderConversion(leadValues, options) {
  const lead = buildLead(leadValues);
  return renderWithProviders(DealEditorScreen, {
    params: {leadId: lead.id},
    records: {leads: [lead]},
    isOffline: true,
    ...options,
  });
}

function renderEdit(dealValues) {
  const lead = buildLead();
  const deal = buildDeal({lead, ...dealValues});
  return renderWithProviders(DealEditorScreen, {
    params: {dealId: deal.id},
    records: {leads: [lead], deals: [deal]},
    isOffline: true,
  });
}

async function submitField(label, text, buttonName) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  await fireEventAsync.press(screen.getByRole('button', {name: buttonName}));
}

async function getQueuedFields(store) {
  await waitFor(() => expect(selectOutboxEntries(store.getState())).toHaveLength(1));
  return selectOutboxEntries(store.getState())[0].fields;
}

test('suggests a title from the company and the system size', async () => {
  await renderConversion({company: 'Whelan Dairy', systemSizeKw: 39});

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Whelan Dairy 39 kW');
});

test('suggests the system size at the price per kW as the value', async () => {
  const {store} = await renderConversion(
    {},
    {isOffline: false, routes: {'GET /solar-settings': {regions: [], pricePerKw: 110_050}}},
  );

  await waitFor(() =>
    expect(selectSuggestedValue(store.getState(), {systemSizeKw: 6.6})).toBe(726_300),
  );
});

test.each([
  ['8200.30', '.', 820_030],
  ['8,990.50', '.', 899_050],
  ['8.990,50', ',', 899_050],
])('saves %s with the decimal separator "%s" as %i', async (text, separator, expectedValue) => {
  const {store} = await renderConversion(
    {},
    {
      beforeLaunch: adapters =>
        jest.spyOn(adapters.locale, 'getDecimalSeparator').mockReturnValue(separator),
    },
  );

  await submitField('Value', text, 'Create deal');

  expect((await getQueuedFields(store)).value).toBe(expectedValue);
});

test('keeps a conversion whose lead left the device while the form was open', async () => {
  const {store} = await renderConversion();
  const [{id}] = selectRecords(store.getState(), 'leads');
  await screen.findByLabelText('Value');

  await act(() => store.dispatch(pageReceived({changes: {}, removals: [{type: 'leads', id}]})));
  await submitField('Value', '5900', 'Create deal');

  await waitFor(() =>
    expect(selectRecords(store.getState(), 'deals')).toMatchObject([{value: 590_000}]),
  );
});

test('refuses a negative value', async () => {
  await renderConversion();

  await submitField('Value', '-5', 'Create deal');

  expect(await screen.findByText('Enter an amount of 0 or more')).toBeOnTheScreen();
});

test('sends only the overridden probability', async () => {
  const {store} = await renderEdit({stage: 'proposal', probability: 50});

  await submitField('Probability', '65', 'Save deal');

  expect(await getQueuedFields(store)).toEqual({probability: 65});
});

test('reads the value in the currency of the deal', async () => {
  const {store} = await renderEdit({currency: 'JPY', value: 500_000});

  await submitField('Value', '600000', 'Save deal');

  expect(await getQueuedFields(store)).toEqual({value: 600_000});
});

test('offers no probability for a won deal', async () => {
  await renderEdit({stage: 'won', probability: 100, closedAt: new Date().toISOString()});

  await screen.findByLabelText('Title');
  expect(screen.queryByLabelText('Probability')).toBeNull();
});
