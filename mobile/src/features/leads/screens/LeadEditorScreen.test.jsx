import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {pageReceived} from '../../../sync/syncActions';
import {buildDraft, saveDraft} from '../../forms/formDrafts';
import {LeadEditorScreen} from './LeadEditorScreen';

function fillFields(valuesByLabel) {
  Object.entries(valuesByLabel).forEach(([label, text]) =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

function pressSave(name = 'Save lead') {
  return act(async () => fireEvent.press(screen.getByRole('button', {name})));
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

describe('when the lead leaves the device during the edit', () => {
  async function editRemovedLead() {
    const lead = buildLead({firstName: 'Tom'});
    const {store} = await renderWithProviders(LeadEditorScreen, {
      params: {leadId: lead.id},
      records: {leads: [lead]},
      isOffline: true,
    });
    fillFields({Company: 'Park Farms'});
    const removals = [{type: 'leads', id: lead.id}];
    act(() => store.dispatch(pageReceived({changes: {}, removals, receivedAt: lead.updatedAt})));
    return store;
  }

  test('says so before the save', async () => {
    await editRemovedLead();

    expect(screen.getByText(/deleted or assigned to someone else/)).toBeOnTheScreen();
  });

  test('saves the form as a new lead', async () => {
    const store = await editRemovedLead();

    await pressSave('Save as new lead');

    expect(selectOutboxEntries(store.getState())).toMatchObject([
      {operation: 'createLead', fields: {firstName: 'Tom', company: 'Park Farms'}},
    ]);
  });
});

describe('with a stored draft', () => {
  /** Opens the form of a lead with `leadFields`, whose company was edited from 'Old' to 'Draft'. */
  function openFormWithDraft(leadFields) {
    const lead = buildLead(leadFields);
    const draft = buildDraft({company: 'Old'}, {company: 'Draft'});
    return renderWithProviders(LeadEditorScreen, {
      params: {leadId: lead.id},
      records: {leads: [lead]},
      beforeRender: ({store}) => store.dispatch(saveDraft(`lead ${lead.id}`, draft)),
    });
  }

  test('restores it when its field is unchanged', async () => {
    await openFormWithDraft({company: 'Old'});

    expect(await screen.findByDisplayValue('Draft')).toBeOnTheScreen();
  });

  test('shows the newer value when its field has changed since', async () => {
    await openFormWithDraft({company: 'Newer'});

    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Newer');
  });

  test('restores a stale draft on request', async () => {
    await openFormWithDraft({company: 'Newer'});

    fireEvent.press(screen.getByRole('button', {name: 'Use my draft'}));

    expect(await screen.findByDisplayValue('Draft')).toBeOnTheScreen();
  });
});
