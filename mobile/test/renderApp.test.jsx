import {screen} from '@testing-library/react-native';
import {buildLead} from './builders';
import {renderApp} from './renderApp';

test('the app opens signed in, with the given records', async () => {
  const lead = buildLead({
    firstName: 'Priya',
    lastName: 'Nair',
    nextFollowUpAt: '2020-01-01T00:00:00.000Z',
  });

  await renderApp({records: {leads: [lead]}});

  expect(await screen.findByText('Priya Nair')).toBeOnTheScreen();
});
