import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {Button} from '../../../design-system';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {selectStoredValue} from '../../../sync/storedValues';
import {NewActivitySheet} from './NewActivitySheet';

/** Shows the sheet of one of `leads`, as the detail pane of a tablet does. */
function LeadSwitcher({leads}) {
  const [leadIndex, setLeadIndex] = useState(0);
  const {id} = leads[leadIndex];
  return (
    <>
      <Button label="Switch lead" onPress={() => setLeadIndex(1 - leadIndex)} />
      <NewActivitySheet parent={{type: 'lead', id, leadId: id}} isOpen onClose={jest.fn()} />
    </>
  );
}

async function typeActivityText(text) {
  const leads = [buildLead(), buildLead()];
  const {store} = await renderWithProviders(<LeadSwitcher leads={leads} />, {
    records: {leads},
    isOffline: true,
  });
  fireEvent.changeText(await screen.findByLabelText('What happened'), text);
  return store;
}

function pressButton(name) {
  return act(async () =>
    fireEvent.press(screen.getByRole('button', {name, includeHiddenElements: true})),
  );
}

function waitForDraftCount(store, expectedCount) {
  return waitFor(() => {
    const drafts = selectStoredValue(store.getState(), 'user', 'formDrafts') ?? {};
    expect(Object.keys(drafts)).toHaveLength(expectedCount);
  });
}

test("does not show one lead's unsaved text on another", async () => {
  await typeActivityText('Wants a battery');

  await pressButton('Switch lead');

  expect(await screen.findByLabelText('What happened')).toHaveDisplayValue('');
});

test('restores unsaved text when its lead opens again', async () => {
  const store = await typeActivityText('Wants a battery');
  await pressButton('Switch lead');
  await waitForDraftCount(store, 1);

  await pressButton('Switch lead');

  expect(await screen.findByDisplayValue('Wants a battery')).toBeOnTheScreen();
});

test('removes the draft once the activity is queued', async () => {
  const store = await typeActivityText('Wants a battery');
  await waitForDraftCount(store, 1);

  await pressButton('Save activity');

  await waitForDraftCount(store, 0);
  expect(selectOutboxEntries(store.getState())).toMatchObject([
    {fields: {text: 'Wants a battery'}},
  ]);
});
