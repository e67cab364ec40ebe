import {act, fireEvent, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {setWindowSize} from '../../../../test/setWindowSize';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {pageReceived} from '../../../sync/syncActions';
import {LeadsScreen} from './LeadsScreen';

function renderLeads(options) {
  const leads = [
    buildLead({firstName: 'Zoë', lastName: "O'Hara", phone: '+61491570156', status: 'qualified'}),
    buildLead({firstName: 'Tom', lastName: 'Whelan', phone: '+61255501234', status: 'new'}),
  ];
  return renderWithProviders(LeadsScreen, {records: {leads}, ...options});
}

test.each(['zoe ohara', '0491 570'])('finds a lead by %j', async query => {
  await renderLeads();

  fireEvent.changeText(screen.getByLabelText('Name, company or phone'), query);

  expect(await screen.findByText('1 of 2 leads')).toBeOnTheScreen();
  expect(screen.getByText("Zoë O'Hara")).toBeOnTheScreen();
});

test('filters by status', async () => {
  await renderLeads();

  fireEvent.press(screen.getByText('New 1'));

  expect(screen.queryByText("Zoë O'Hara")).toBeNull();
});

test('says so when nothing matches', async () => {
  await renderLeads();

  fireEvent.changeText(screen.getByLabelText('Name, company or phone'), 'xylophone');

  expect(await screen.findByText('No leads match')).toBeOnTheScreen();
});

test('shows the Offline banner without a network', async () => {
  await renderLeads({isOffline: true});

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('shows a lead beside the list on a tablet', async () => {
  setWindowSize('tablet');

  await renderLeads();

  expect(screen.getByRole('button', {name: 'Edit lead'})).toBeOnTheScreen();
});

describe('when a lead leaves a tablet while a note is being typed', () => {
  async function typeNoteOnRemovedLead() {
    setWindowSize('tablet');
    const lead = buildLead({firstName: 'Tom'});
    const {store} = await renderLeads({records: {leads: [lead]}, isOffline: true});
    fireEvent.press(screen.getByRole('button', {name: 'Log activity'}));
    fireEvent.press(await screen.findByRole('radio', {name: 'Meeting'}));
    fireEvent.changeText(screen.getByLabelText('What happened'), 'Wants a battery');
    const removals = [{type: 'leads', id: lead.id}];
    await act(async () =>
      store.dispatch(pageReceived({changes: {}, removals, receivedAt: lead.updatedAt})),
    );
    await screen.findByText('Your note is not saved');
    return store;
  }

  function waitForNoteCardRemoval() {
    return waitFor(() =>
      expect(
        screen.queryByText('Your note is not saved', {includeHiddenElements: true}),
      ).toBeNull(),
    );
  }

  test('shows the note', async () => {
    await typeNoteOnRemovedLead();

    expect(screen.getByText('Wants a battery')).toBeOnTheScreen();
  });

  test('saves the note on a new lead', async () => {
    const store = await typeNoteOnRemovedLead();

    await fireEventAsync.press(screen.getByRole('button', {name: 'Save as new lead'}));

    await waitForNoteCardRemoval();
    const entries = selectOutboxEntries(store.getState());
    expect(entries).toMatchObject([
      {operation: 'createLead', fields: {firstName: 'Tom'}},
      {
        operation: 'createActivity',
        fields: {parentId: entries[0].recordId, type: 'meeting', text: 'Wants a battery'},
      },
    ]);
  });

  test('discards the note after a confirmation', async () => {
    const store = await typeNoteOnRemovedLead();

    fireEvent.press(screen.getByRole('button', {name: 'Discard'}));
    await fireEventAsync.press(await screen.findByRole('button', {name: 'Discard for good'}));

    await waitForNoteCardRemoval();
    expect(selectOutboxEntries(store.getState())).toEqual([]);
  });
});
