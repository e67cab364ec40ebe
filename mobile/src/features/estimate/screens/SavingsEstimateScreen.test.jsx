import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {buildSolarSettings} from '../../../../test/solarBuilders';
import {selectRecord} from '../../../sync/recordSelectors';
import {SavingsEstimateScreen} from './SavingsEstimateScreen';

async function renderEstimate(options) {
  const routes = {'GET /solar-settings': buildSolarSettings()};
  const result = await renderWithProviders(SavingsEstimateScreen, {routes, ...options});
  fireEvent.changeText(await screen.findByLabelText('Bill amount'), '595');
  return result;
}

test('is not available without a region', async () => {
  const routes = {'GET /solar-settings': buildSolarSettings({regions: []})};
  await renderWithProviders(SavingsEstimateScreen, {user: null, routes});

  expect(screen.getByText('Estimates are not available yet')).toBeOnTheScreen();
});

test('recomputes when an assumption changes', async () => {
  await renderEstimate({user: null});

  fireEvent.changeText(screen.getByLabelText('Rebate'), '0');

  expect(await screen.findByText('$5,500')).toBeOnTheScreen();
});

test('replaces the result with the error of an invalid assumption', async () => {
  await renderEstimate({user: null});

  fireEvent.changeText(screen.getByLabelText('Used on site'), '130');

  expect(await screen.findByText('Enter a number from 0 to 100')).toBeOnTheScreen();
  expect(screen.queryByText('Estimated first-year saving')).toBeNull();
});

test('saves the suggested size to the lead', async () => {
  const lead = buildLead({systemSizeKw: null});
  const {store} = await renderEstimate({params: {leadId: lead.id}, records: {leads: [lead]}});

  fireEvent.press(screen.getByRole('button', {name: 'Save size to lead'}));

  await waitFor(() =>
    expect(selectRecord(store.getState(), 'leads', lead.id).systemSizeKw).toBe(5),
  );
});
