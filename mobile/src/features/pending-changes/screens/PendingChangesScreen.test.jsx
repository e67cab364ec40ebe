import {act, screen} from '@testing-library/react-native';
import {buildDeal, buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {updateDeal} from '../../deals/dealChanges';
import {syncNow} from '../../../sync/syncThunks';
import {updateLead} from '../../leads/leadChanges';
import {addSitePhoto} from '../../survey/surveyChanges';
import {PendingChangesScreen} from './PendingChangesScreen';

async function renderRefusedEdit(status, error) {
  const lead = buildLead();
  const {store} = await renderWithProviders(PendingChangesScreen, {
    records: {leads: [lead]},
    routes: {[`PATCH /leads/${lead.id}`]: () => ({status, body: {error}})},
  });
  await act(async () => {
    await store.dispatch(updateLead(lead, {notes: 'Tile roof'}));
    await store.dispatch(syncNow());
  });
}

test('says that everything is synced when the outbox is empty', async () => {
  await renderWithProviders(PendingChangesScreen);

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

test('shows a refused change with its reason, its values, Retry, Edit and Discard', async () => {
  await renderRefusedEdit(400, {
    code: 'validation_failed',
    message: 'Check the fields',
    fieldErrors: {notes: 'Use fewer characters'},
  });

  for (const text of ['Use fewer characters', 'Tile roof', 'Retry', 'Edit', 'Discard']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('offers a new lead when the lead is gone', async () => {
  await renderRefusedEdit(404, {code: 'not_found', message: 'Record not available'});

  expect(screen.getByRole('button', {name: 'Save as new lead'})).toBeOnTheScreen();
});

test("shows an amount in its deal's currency", async () => {
  const lead = buildLead();
  const deal = buildDeal({lead, currency: 'JPY'});

  await renderWithProviders(PendingChangesScreen, {
    records: {leads: [lead], deals: [deal]},
    isOffline: true,
    beforeRender: ({store}) => store.dispatch(updateDeal(deal, {value: 123_456})),
  });

  expect(await screen.findByText(/123,456$/)).toBeOnTheScreen();
});

test('shows the picture of a queued photo', async () => {
  const lead = buildLead();
  const deal = buildDeal({lead});
  const photo = {dealId: deal.id, leadId: lead.id, label: 'roof', fileName: 'roof.jpg'};

  await renderWithProviders(PendingChangesScreen, {
    records: {leads: [lead], deals: [deal]},
    isOffline: true,
    beforeRender: ({store}) => store.dispatch(addSitePhoto(photo)),
  });

  expect(await screen.findByRole('button', {name: 'Site photo, enlarge'})).toBeOnTheScreen();
});
