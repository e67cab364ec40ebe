import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {LeadEditorScreen} from './LeadEditorScreen';

function fillFields(valuesByLabel) {
  Object.entries(valuesByLabel).forEach(([label, text]) =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

function pressSave() {
  return act(async () => fireEvent.press(screen.getByRole('button', {name: 'Save lead'})));
}

test('queues only the fields that the user touched', async () => {
  const lead = buildLead({phone: '+61491570156', systemSizeKw: 6.6});
  const {store} = await renderWithProviders(LeadEditorScreen, {
    params: {leadId: lead.id},
    records: {leads: [lead]},
    isOffline: true,
  });
  fillFields({Company: 'Park Farms'});

  await pressSave();

  expect(selectOutboxEntries(store.getState()).map(entry => entry.fields)).toEqual([
    {company: 'Park Farms'},
  ]);
});

test('queues one lead when Save is pressed twice', async () => {
  const {store} = await renderWithProviders(LeadEditorScreen, {isOffline: true});
  fillFields({'First name': 'Sam', Email: 'sam@example.com'});
  const saveButton = screen.getByRole('button', {name: 'Save lead'});

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(selectOutboxEntries(store.getState())).toHaveLength(1);
});

test('warns about a duplicate while the user types', async () => {
  const lead = buildLead({firstName: 'Tom', lastName: 'Whelan', phone: '+61491570156'});
  await renderWithProviders(LeadEditorScreen, {records: {leads: [lead]}});

  fillFields({Phone: '0491-570-156'});

  expect(
    await screen.findByText('Tom Whelan is already a lead with this phone number.'),
  ).toBeOnTheScreen();
});

test('keeps what was typed when the device cannot store it', async () => {
  const {adapters} = await renderWithProviders(LeadEditorScreen, {isOffline: true});
  fillFields({'First name': 'Sam', Email: 'sam@example.com'});
  adapters.keyValueStorage.setWritesFailing(true);

  await pressSave();

  expect(await screen.findByText(/Could not save on this device/)).toBeOnTheScreen();
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Sam');
});
