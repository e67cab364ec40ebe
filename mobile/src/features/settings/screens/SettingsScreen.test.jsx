import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildOrganization, buildUser} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {selectCurrentUser} from '../../../sync/sessionSlice';
import {selectColorScheme} from '../colorScheme';
import {SettingsScreen} from './SettingsScreen';

const user = buildUser({notifyNewLeads: true, notifyDealUpdates: true});

test('saves a toggle on the server', async () => {
  const routes = {'PATCH /profile': ({body}) => ({body: {...user, ...body}})};
  const {store} = await renderWithProviders(SettingsScreen, {user, routes});

  fireEvent.press(await screen.findByRole('switch', {name: 'New leads'}));

  await waitFor(() => expect(selectCurrentUser(store.getState()).notifyNewLeads).toBe(false));
});

test('reports a toggle that could not be saved and moves it back', async () => {
  await renderWithProviders(SettingsScreen, {user});

  fireEvent.press(await screen.findByRole('switch', {name: 'Deal updates'}));

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(
    await screen.findByRole('switch', {name: 'Deal updates', checked: true}),
  ).toBeOnTheScreen();
});

test('saves the appearance', async () => {
  const {store} = await renderWithProviders(SettingsScreen, {user});

  fireEvent.press(await screen.findByRole('tab', {name: 'Dark'}));

  await waitFor(() => expect(selectColorScheme(store.getState())).toBe('dark'));
});

test.each([
  ['android', 1],
  ['ios', 0],
])('on %s shows %i switch for instant alerts', async (platform, expectedCount) => {
  await renderWithProviders(SettingsScreen, {user, platform});
  await screen.findByText('Notifications are off');

  expect(screen.queryAllByRole('switch', {name: 'Instant alerts'})).toHaveLength(expectedCount);
});

test('opens the privacy policy', async () => {
  const organization = buildOrganization({privacyUrl: 'https://example.com/privacy'});
  const {adapters} = await renderWithProviders(SettingsScreen, {user, organization});

  fireEvent.press(await screen.findByText('Privacy policy'));

  await waitFor(() => expect(adapters.links.openedUrls).toEqual(['https://example.com/privacy']));
});
