import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildUser} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {selectCurrentUser} from '../../../sync/sessionSlice';
import {SignInScreen} from './SignInScreen';

/** Without a `loginRoute`, the request gets no answer. */
async function submitCredentials({email = 'mia@example.com', loginRoute} = {}) {
  const runtime = await renderWithProviders(SignInScreen, {
    user: null,
    routes: {'POST /auth/login': loginRoute},
  });
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a-long-password');
  await userEvent.press(screen.getByRole('button', {name: 'Sign in'}));
  return runtime;
}

test('accepted credentials open the session', async () => {
  const user = buildUser();

  const {store} = await submitCredentials({
    loginRoute: {user, accessToken: 'access', refreshToken: 'refresh'},
  });

  await waitFor(() => expect(selectCurrentUser(store.getState())).toEqual(user));
});

test.each([
  [401, 'unauthorized', 'Wrong email or password'],
  [403, 'inactive', 'Account inactive – contact your administrator'],
])('shows the message of a %i response', async (status, code, message) => {
  await submitCredentials({loginRoute: () => ({status, body: {error: {code, message}}})});

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('keeps the credentials when the server is unreachable', async () => {
  await submitCredentials();

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a-long-password');
});

test('sends no request without an email', async () => {
  const {api} = await submitCredentials({email: ''});

  expect(await screen.findByText('Enter your email')).toBeOnTheScreen();
  expect(api.requests.map(({path}) => path)).not.toContain('/auth/login');
});
