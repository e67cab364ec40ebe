import {screen, userEvent} from '@testing-library/react-native';
import {buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {syncNow} from '../../../sync/syncThunks';
import {updateLead} from '../../leads/leadChanges';
import {ConflictScreen} from './ConflictScreen';

/** Renders the conflict of a lead whose company both sides changed. */
async function renderConflict() {
  const lead = buildLead({company: 'Whelan Dairy'});
  const currentRecord = {...lead, company: 'Whelan & Sons', updatedAt: '2030-01-01T00:00:00.000Z'};
  const body = {error: {code: 'conflict', message: 'Conflict'}, currentRecord};
  const params = {};
  await renderWithProviders(ConflictScreen, {
    params,
    records: {leads: [lead]},
    routes: {[`PATCH /leads/${lead.id}`]: () => ({status: 409, body})},
    async beforeRender({store}) {
      await store.dispatch(updateLead(lead, {company: 'Whelan Farms'}));
      await store.dispatch(syncNow());
      params.entryId = selectOutboxEntries(store.getState())[0].id;
    },
  });
}

test('says why the values cannot be kept yet', async () => {
  await renderConflict();

  expect(await screen.findByText('1 value left to choose')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Keep these values'})).toBeDisabled();
});

test('allows keeping the values once each is chosen', async () => {
  await renderConflict();

  await userEvent.press(await screen.findByRole('radio', {name: /Whelan Farms/}));

  expect(screen.getByRole('button', {name: 'Keep these values'})).toBeEnabled();
});
