import {randomUUID} from 'node:crypto';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildLead, buildUser} from '../../../../test/builders';
import {renderApp} from '../../../../test/renderApp';
import {signOut} from '../../auth/authThunks';
import {saveBackgroundConnection} from '../backgroundConnection';

const LEAD_SCREEN_TEXT = 'Convert to deal';

function buildPayload(lead) {
  return {recordType: 'lead', recordId: lead.id, phone: lead.phone};
}

async function renderWithRunningService() {
  const runtime = await renderApp({platform: 'android'});
  const {isForegroundServiceRunning} = runtime.adapters.localNotifications;
  await waitFor(() => expect(isForegroundServiceRunning()).toBe(true));
  return {...runtime, isForegroundServiceRunning};
}

test('opens the record of the press that started the app', async () => {
  const lead = buildLead();

  await renderApp({
    records: {leads: [lead]},
    beforeLaunch: ({pushService}) => pushService.emitOpen(buildPayload(lead)),
  });

  expect(await screen.findByText(LEAD_SCREEN_TEXT)).toBeOnTheScreen();
});

test('keeps the lead that was open below the lead of the alert', async () => {
  const leads = [buildLead({lastName: 'Park'}), buildLead({lastName: 'Rossi'})];
  const {adapters} = await renderApp({records: {leads}});
  for (const lead of leads) {
    act(() => adapters.pushService.emitOpen(buildPayload(lead)));
    await screen.findByText(`Tom ${lead.lastName}`);
  }

  fireEvent.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByText(LEAD_SCREEN_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Tom Park')).toBeOnTheScreen();
});

test('fetches a record that is not cached', async () => {
  const lead = buildLead();
  const {adapters, api} = await renderApp();
  api.routes['GET /sync'] = {
    changes: {leads: [lead]},
    removals: [],
    cursor: 'next',
    hasMore: false,
    currentUser: buildUser(),
  };

  act(() => adapters.pushService.emitOpen(buildPayload(lead)));

  expect(await screen.findByText(LEAD_SCREEN_TEXT)).toBeOnTheScreen();
});

test('says that a record out of reach is not available', async () => {
  const {adapters} = await renderApp();

  act(() => adapters.pushService.emitOpen(buildPayload(buildLead())));

  expect(await screen.findByText('Record not available')).toBeOnTheScreen();
});

test('offers a retry for a record that cannot be fetched', async () => {
  const {adapters, api} = await renderApp();
  delete api.routes['GET /sync'];

  act(() => adapters.pushService.emitOpen(buildPayload(buildLead())));

  expect(await screen.findByText('This lead has not loaded yet')).toBeOnTheScreen();
});

test('neither opens nor calls from another user’s alert', async () => {
  const lead = buildLead();
  const {adapters} = await renderApp({records: {leads: [lead]}});

  act(() => adapters.pushService.emitOpen({...buildPayload(lead), userId: randomUUID()}, 'call'));

  expect(await screen.findByText('That alert was for a different account')).toBeOnTheScreen();
  expect(screen.queryByText(LEAD_SCREEN_TEXT)).toBeNull();
  expect(adapters.links.openedUrls).toEqual([]);
});

test('stops the foreground service when its setting is turned off', async () => {
  const {store, isForegroundServiceRunning} = await renderWithRunningService();

  await act(() => store.dispatch(saveBackgroundConnection(false)));

  await waitFor(() => expect(isForegroundServiceRunning()).toBe(false));
});

test('stops the foreground service at sign-out', async () => {
  const {store, isForegroundServiceRunning} = await renderWithRunningService();

  await act(() => store.dispatch(signOut()));

  await waitFor(() => expect(isForegroundServiceRunning()).toBe(false));
});
