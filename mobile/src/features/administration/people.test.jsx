import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {PeopleScreen} from './screens/PeopleScreen';
import {PersonDetailScreen} from './screens/PersonDetailScreen';
import {PersonEditorScreen} from './screens/PersonEditorScreen';

const ACCOUNT = {role: 'rep', active: true, isAdmin: false, hasPassword: true};
const NORTH = {teamId: 'north', teamName: 'North'};
const MIA = {...ACCOUNT, ...NORTH, id: 'mia', name: 'Mia Chen', email: 'mia@example.com'};
const OMAR = {
  ...ACCOUNT,
  ...NORTH,
  id: '6f1b1c1e-0000-4000-8000-000000000001',
  name: 'Omar Haddad',
  email: 'omar@example.com',
};
const ZOE = {...MIA, id: 'zoe', name: 'Zoë Park', email: 'z@example.com', teamId: 'south'};

function renderScreen(Screen, routes = {}) {
  return renderWithProviders(Screen, {
    params: {userId: 'mia'},
    routes: {
      'GET /admin/users': {items: [MIA, OMAR, {...ZOE, teamName: 'South'}]},
      'GET /admin/users/mia': {...MIA, leadCount: 12, openDealCount: 1, sessionCount: 1},
      ...routes,
    },
  });
}

const pressButton = async name => userEvent.press(await screen.findByRole('button', {name}));

function waitForRequestBody(api, method, path) {
  return waitFor(
    () => api.requests.find(request => request.method === method && request.path === path).body,
  );
}

test('search ignores accents', async () => {
  await renderScreen(PeopleScreen);
  await screen.findByText('Mia Chen');

  fireEvent.changeText(screen.getByRole('searchbox'), 'zoe');

  expect(screen.getByText('Zoë Park')).toBeOnTheScreen();
  expect(screen.queryByText('Mia Chen')).toBeNull();
});

test('the list says that it needs a connection', async () => {
  await renderWithProviders(PeopleScreen, {isOffline: true});

  expect(await screen.findByText('Connect to load your people.')).toBeOnTheScreen();
});

test('a new password code is shown', async () => {
  const passwordCode = {code: 'ABCD-EFGH-JKMN', expiresAt: '2030-01-01T00:00:00.000Z'};
  await renderScreen(PersonDetailScreen, {'POST /admin/users/mia/password-code': passwordCode});

  await pressButton(/Issue a password code/);

  expect(await screen.findByText('ABCD-EFGH-JKMN')).toBeOnTheScreen();
});

test('a password code goes to the share sheet', async () => {
  const passwordCode = {code: 'ABCD-EFGH-JKMN', expiresAt: '2030-01-01T00:00:00.000Z'};
  const {adapters} = await renderScreen(PersonDetailScreen, {
    'POST /admin/users/mia/password-code': passwordCode,
  });
  await pressButton(/Issue a password code/);

  await pressButton('Send the code');

  expect(adapters.share.sharedTexts).toEqual([expect.stringContaining('ABCD-EFGH-JKMN')]);
});

test('deactivation offers only teammates as successors', async () => {
  await renderScreen(PersonDetailScreen);

  await pressButton(/Deactivate account/);

  expect(await screen.findByRole('radio', {name: /Omar Haddad/})).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: /Zoë Park|Mia Chen/})).toBeNull();
});

test('a refused deactivation shows the reason', async () => {
  const error = {code: 'last_administrator', message: 'Add another one first.'};
  await renderScreen(PersonDetailScreen, {
    'POST /admin/users/mia/deactivate': () => ({status: 409, body: {error}}),
  });
  await pressButton(/Deactivate account/);
  await userEvent.press(await screen.findByRole('radio', {name: /Nobody yet/}));

  await pressButton('Deactivate');

  expect(await screen.findByText('Add another one first.')).toBeOnTheScreen();
});

test('an edit sends only the changed field', async () => {
  const {api} = await renderScreen(PersonEditorScreen, {'PATCH /admin/users/mia': MIA});
  await userEvent.press(await screen.findByRole('radio', {name: 'Manager'}));

  await pressButton('Save person');

  expect(await waitForRequestBody(api, 'PATCH', '/admin/users/mia')).toEqual({role: 'manager'});
});

test('a change of team asks who takes over the records', async () => {
  await renderScreen(PersonEditorScreen);

  await pressButton('South');

  expect(screen.getByText(/has 12 leads and 1 open deal\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /Hand over to/})).toBeOnTheScreen();
});
