import {screen, userEvent} from '@testing-library/react-native';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {OrganizationEditorScreen} from './screens/OrganizationEditorScreen';

const ROUTES = {
  'GET /organization': {name: 'Acme', region: 'AU', currency: 'AUD', timeZone: 'Australia/Sydney'},
  'GET /admin/organization/options': {
    regions: [{value: 'AU', label: 'Australia (AU)'}],
    currencies: [
      {value: 'AUD', label: 'Australian Dollar (AUD)'},
      {value: 'JPY', label: 'Japanese Yen (JPY)'},
    ],
    timeZones: [],
  },
};

test('choosing another currency says that prices are not converted', async () => {
  await renderWithProviders(OrganizationEditorScreen, {routes: ROUTES});

  await userEvent.press(await screen.findByText('Australian Dollar (AUD)'));
  await userEvent.press(await screen.findByText('Japanese Yen (JPY)'));

  expect(await screen.findByText(/enter your product prices .* again in JPY/)).toBeOnTheScreen();
});
