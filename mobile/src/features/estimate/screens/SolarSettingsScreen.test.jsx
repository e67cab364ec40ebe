import {fireEvent, fireEventAsync, screen} from '@testing-library/react-native';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {buildSolarSettings} from '../../../../test/solarBuilders';
import {selectSolarSettings} from '../solarSettings';
import {SolarSettingsScreen} from './SolarSettingsScreen';

async function saveImportTariff(text, handlePut) {
  const routes = {'GET /solar-settings': buildSolarSettings(), 'PUT /solar-settings': handlePut};
  const result = await renderWithProviders(SolarSettingsScreen, {routes});
  await fireEventAsync.changeText(await screen.findByLabelText('Import tariff'), text);
  fireEvent.press(screen.getByRole('button', {name: 'Save settings'}));
  return result;
}

test('saves a typed tariff in minor units and stores it on the device', async () => {
  const {store} = await saveImportTariff('0.287', ({body}) => ({body}));

  await screen.findByText('Solar settings saved');
  expect(selectSolarSettings(store.getState()).importTariff).toBe(28.7);
});

test("asks before replacing someone else's changes", async () => {
  await saveImportTariff('0.4', () => ({
    status: 409,
    body: {
      error: {code: 'conflict', message: 'Someone else changed these settings'},
      currentRecord: buildSolarSettings({version: 2}),
    },
  }));

  expect(await screen.findByRole('button', {name: 'Replace their changes'})).toBeOnTheScreen();
});
