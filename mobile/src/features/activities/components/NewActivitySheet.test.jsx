import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {Button} from '../../../design-system';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {FORM_DRAFTS_NAME, selectStoredValue} from '../../../sync/storedValues';
import {NewActivitySheet} from './NewActivitySheet';

function LeadPane({leadId}) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <NewActivitySheet
      parent={{type: 'lead', id: leadId, leadId}}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
    />
  );
}

/** Shows one of two `leads` at a time, as a tablet does. */
function LeadSwitcher({leads}) {
  const [leadIndex, setLeadIndex] = useState(0);
  return (
    <>
      <Button label="Switch lead" onPress={() => setLeadIndex(1 - leadIndex)} />
      <LeadPane key={leadIndex} leadId={leads[leadIndex].id} />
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

// An open sheet hides the screen behind it from the default queries.
function pressButton(label) {
  return act(async () => fireEvent.press(screen.getByText(label, {includeHiddenElements: true})));
}

function waitForDraftCount(store, expectedCount) {
  return waitFor(() => {
    const drafts = selectStoredValue(store.getState(), 'user', FORM_DRAFTS_NAME) ?? {};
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

test('queues one activity when Save is pressed again while the sheet closes', async () => {
  const store = await typeActivityText('Wants a battery');
  const saveButton = screen.getByText('Save activity');
  await act(async () => fireEvent.press(saveButton));

  await act(async () => fireEvent.press(saveButton));

  expect(selectOutboxEntries(store.getState())).toHaveLength(1);
});
