import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {SetPasswordScreen} from './SetPasswordScreen';

async function submitPassword(password, routes) {
  const params = {email: 'sam@example.com'};
  await renderWithProviders(SetPasswordScreen, {user: null, params, routes});
  fireEvent.changeText(screen.getByLabelText('Code'), 'ABCD-EFGH-JKMN');
  fireEvent.changeText(screen.getByLabelText('New password'), password);
  await userEvent.press(screen.getByRole('button', {name: 'Save and sign in'}));
}

test('a short password is refused on the device', async () => {
  await submitPassword('short');

  expect(await screen.findByText('Use at least 10 characters')).toBeOnTheScreen();
});

test("the server's refusal of the code is shown", async () => {
  const error = {code: 'validation_failed', fieldErrors: {code: 'This code is wrong'}};

  await submitPassword('a-long-password', {
    'POST /auth/set-password': () => ({status: 400, body: {error}}),
  });

  expect(await screen.findByText('This code is wrong')).toBeOnTheScreen();
});
