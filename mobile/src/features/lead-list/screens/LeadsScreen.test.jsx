import {fireEvent, screen} from '@testing-library/react-native';
import {buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {setWindowSize} from '../../../../test/setWindowSize';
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
