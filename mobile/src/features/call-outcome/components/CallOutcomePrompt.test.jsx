import {getMorningAfterDays} from '@sunward/domain';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {selectRecords} from '../../../sync/recordSelectors';
import {startCall} from '../../contact/contactActions';
import {selectLead} from '../../leads/leadSelectors';
import {selectPendingCall} from '../pendingCall';
import {CallOutcomePrompt} from './CallOutcomePrompt';

const TITLE = 'How did the call go?';

async function startLeadCall() {
  const lead = buildLead({status: 'new'});
  const runtime = await renderWithProviders(<CallOutcomePrompt />, {
    records: {leads: [lead]},
    isOffline: true,
  });
  const {store, adapters} = runtime;
  await act(() => store.dispatch(startCall({phone: lead.phone, leadId: lead.id})));
  await waitFor(() => expect(selectPendingCall(store.getState())).not.toBeNull());
  act(() => adapters.appState.setActive(false));
  return {...runtime, getLead: () => selectLead(store.getState(), lead.id)};
}

async function returnFromCall() {
  const runtime = await startLeadCall();
  act(() => runtime.adapters.appState.setActive(true));
  await screen.findByText(TITLE);
  return runtime;
}

function chooseOption(name) {
  fireEvent.press(screen.getByRole('radio', {name}));
}

async function saveCall() {
  fireEvent.press(screen.getByRole('button', {name: 'Save call'}));
  await screen.findByText('Call logged');
}

test('offers nothing until the user returns', async () => {
  await startLeadCall();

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
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Try the office');
  await saveCall();

  expect(selectRecords(store.getState(), 'activities')).toMatchObject([
    {type: 'call', text: 'Voicemail – Try the office'},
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
