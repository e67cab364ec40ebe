import {fireEvent, screen} from '@testing-library/react-native';
import {buildPage, buildResource} from '../../../../test/catalogBuilders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {ResourcesScreen} from './ResourcesScreen';

const DATASHEET = buildResource({title: 'Halo 440 datasheet'});
const CHECKLIST = buildResource({title: 'Site visit checklist', group: 'projects', public: false});

async function renderResources(options) {
  const runtime = await renderWithProviders(ResourcesScreen, {
    routes: {'GET /resources': buildPage([DATASHEET, CHECKLIST])},
    ...options,
  });
  await screen.findByText('Halo 440 datasheet');
  return runtime;
}

test('a visitor asks for the public resources, without a token', async () => {
  const {api} = await renderResources({user: null});

  const {query, headers} = api.requests.find(({path}) => path === '/resources');

  expect(query.public).toBe('true');
  expect(headers.authorization).toBeUndefined();
});

test('a visitor can open Sign In', async () => {
  const {navigationActions} = await renderResources({user: null});

  fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));

  expect(navigationActions).toMatchObject([{payload: {name: 'SignIn'}}]);
});

test('marks a private resource', async () => {
  await renderResources();

  expect(screen.getByText('PDF · Team only')).toBeOnTheScreen();
});

test('a search hides the group without a match', async () => {
  await renderResources();

  fireEvent.changeText(screen.getByRole('searchbox'), 'checklist');

  expect(screen.getByText('Projects')).toBeOnTheScreen();
  expect(screen.queryByText('Products')).toBeNull();
});
