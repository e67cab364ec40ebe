import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildUser} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {createLead} from '../../leads/leadChanges';
import {MoreScreen} from './MoreScreen';

test.each([
  ['a rep', {role: 'rep'}, []],
  ['a manager', {role: 'manager'}, ['Enquiries']],
  ['a rep who is an administrator', {role: 'rep', isAdmin: true}, ['Administration']],
])('shows the restricted rows of %s', async (_name, values, expectedRows) => {
  await renderWithProviders(MoreScreen, {user: buildUser(values)});

  expect(['Enquiries', 'Administration'].filter(title => screen.queryByText(title))).toEqual(
    expectedRows,
  );
});

test('warns about unsent changes before signing out', async () => {
  const {store} = await renderWithProviders(MoreScreen, {isOffline: true});
  await act(() => store.dispatch(createLead({firstName: 'Sam', email: 'sam@example.com'})));

  fireEvent.press(screen.getByText('Sign out'));

  expect(await screen.findByText(/^1 change has not been sent/)).toBeOnTheScreen();
});
