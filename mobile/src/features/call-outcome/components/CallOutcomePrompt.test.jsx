import {getMorningAfterDays} from '@sunward/domain';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildDeal, buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {selectRecords} from '../../../sync/recordSelectors';
import {pageReceived} from '../../../sync/syncActions';
import {selectOrphanedNotes} from '../../activities/orphanedNotes';
import {startCall} from '../../contact/contactActions';
import {selectLead} from '../../leads/leadSelectors';
import {markCallReturned, selectPendingCall} from '../pendingCall';
import {CallOutcomePrompt} from './CallOutcomePrompt';

const TITLE = 'How did the call go?';
const NOTE_LABEL = 'Note (optional)';

async function renderPrompt() {
  const lead = buildLead({status: 'new'});
  const deal = buildDeal({lead});
  const runtime = await renderWithProviders(<CallOutcomePrompt />, {
    records: {leads: [lead], deals: [deal]},
    isOffline: true,
  });
  return {...runtime, deal, getLead: () => selectLead(runtime.store.getState(), lead.id)};
}

async function startLeadCall({store, adapters, getLead}, dealId) {
  const {id, phone} = getLead();
  await act(() => store.dispatch(startCall({phone, leadId: id, dealId})));
  await waitFor(() => expect(selectPendingCall(store.getState())?.hasReturned).toBe(false));
  act(() => adapters.appState.setActive(false));
}

async function completeCall(runtime, dealId) {
  await startLeadCall(runtime, dealId);
  act(() => runtime.adapters.appState.setActive(true));
  await screen.findByText(TITLE);
  return runtime;
}

async function returnFromCall() {
  return completeCall(await renderPrompt());
}

function chooseOption(name) {
  fireEvent.press(screen.getByRole('radio', {name}));
}

async function saveCall() {
  fireEvent.press(screen.getByRole('button', {name: 'Save call'}));
  await screen.findByText('Call logged');
  await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
}

test('offers nothing until the user returns', async () => {
  await startLeadCall(await renderPrompt());

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('marks a new lead contacted and sets its follow-up in two taps', async () => {
  const {getLead} = await returnFromCall();

  chooseOption('Reached');
  await saveCall();

  expect(getLead()).toMatchObject({
    status: 'contacted',
    nextFollowUpAt: getMorningAfterDays(new Date(), 3),
  });
});

test('logs the outcome and the note as a call', async () => {
  const {store} = await returnFromCall();

  chooseOption('Voicemail');
  fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'Try the office');
  await saveCall();

  expect(selectRecords(store.getState(), 'activities')).toMatchObject([
    {type: 'call', text: 'Voicemail – Try the office'},
  ]);
});

test('logs a call that started from a deal on that deal', async () => {
  const runtime = await renderPrompt();
  await completeCall(runtime, runtime.deal.id);

  chooseOption('Reached');
  await saveCall();

  expect(selectRecords(runtime.store.getState(), 'activities')).toMatchObject([
    {type: 'call', parentType: 'deal', parentId: runtime.deal.id},
  ]);
});

test('keeps a chosen follow-up when the outcome changes', async () => {
  const {getLead} = await returnFromCall();

  chooseOption('In a week');
  chooseOption('No answer');
  await saveCall();

  expect(getLead().nextFollowUpAt).toBe(getMorningAfterDays(new Date(), 7));
});

test('asks for an outcome before saving', async () => {
  await returnFromCall();

  fireEvent.press(screen.getByRole('button', {name: 'Save call'}));

  expect(await screen.findByText('Choose how it went')).toBeOnTheScreen();
});

test('forgets the call and saves nothing on Skip', async () => {
  const {store} = await returnFromCall();

  fireEvent.press(screen.getByRole('button', {name: 'Skip'}));

  await waitFor(() => expect(selectPendingCall(store.getState())).toBeNull());
  expect(selectOutboxEntries(store.getState())).toEqual([]);
});

test('keeps a typed note when the user calls again before saving', async () => {
  const runtime = await returnFromCall();
  fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'The line dropped');

  await completeCall(runtime);

  expect(await screen.findByDisplayValue('The line dropped')).toBeOnTheScreen();
});

test('keeps a typed note when the lead leaves the device', async () => {
  const {store, getLead} = await returnFromCall();
  fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'Wants a battery');
  const {id, updatedAt} = getLead();
  const removals = [{type: 'leads', id}];

  await act(async () =>
    store.dispatch(pageReceived({changes: {}, removals, receivedAt: updatedAt})),
  );

  await waitFor(() =>
    expect(selectOrphanedNotes(store.getState())).toMatchObject([
      {type: 'call', text: 'Wants a battery'},
    ]),
  );
});

test.each(['Discard', 'Save call'])('starts the next call without a note after %s', async name => {
  const runtime = await returnFromCall();
  chooseOption('Reached');
  fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'Wants a battery');
  fireEvent.press(screen.getByRole('button', {name}));
  await waitFor(() => expect(selectPendingCall(runtime.store.getState())).toBeNull());

  await completeCall(runtime);

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('');
});

test('awaits no outcome after Cancel in the system’s call prompt', async () => {
  const {store, adapters, getLead} = await renderPrompt();
  adapters.links.cancelNextUrl();
  const {id, phone} = getLead();

  await act(() => store.dispatch(startCall({phone, leadId: id})));
  // Stored values are written in order, so this one follows any record of the call.
  await act(() => store.dispatch(markCallReturned()));

  expect(selectPendingCall(store.getState())).toBeNull();
});
