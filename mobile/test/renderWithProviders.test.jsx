import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {useSelector} from 'react-redux';
import {selectRecords} from '../src/sync/recordSelectors';
import {buildLead} from './builders';
import {renderWithProviders} from './renderWithProviders';

function FirstLeadScreen({navigation}) {
  const [lead] = useSelector(state => selectRecords(state, 'leads'));
  return <Text onPress={() => navigation.navigate('LeadDetail')}>{lead.firstName}</Text>;
}

test('the given records are in the store at the first render', async () => {
  await renderWithProviders(FirstLeadScreen, {records: {leads: [buildLead({firstName: 'Priya'})]}});

  expect(screen.getByText('Priya')).toBeOnTheScreen();
});

test('navigation away from the screen is recorded', async () => {
  const {navigationActions} = await renderWithProviders(FirstLeadScreen, {
    records: {leads: [buildLead({firstName: 'Priya'})]},
  });

  fireEvent.press(screen.getByText('Priya'));

  expect(navigationActions).toMatchObject([{payload: {name: 'LeadDetail'}}]);
});
