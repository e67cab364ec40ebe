import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildUser} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {ReportsScreen} from './ReportsScreen';

const TOTALS = {
  leadCount: 4,
  convertedCount: 1,
  conversionRate: 25,
  wonCount: 2,
  lostCount: 1,
  wonValue: 1798000,
  lostValue: 500000,
};
const SERVER_FAILURE = {status: 503, body: {}};

function buildReport(query, values) {
  return {
    ...TOTALS,
    from: query.from,
    to: query.to,
    currency: 'AUD',
    openValue: 6640000,
    leadsBySource: {manual: 1, card_scan: 3},
    leadsByStatus: {new: 3, converted: 1},
    pipelineByStage: {site_survey: {count: 2, value: 6640000}},
    lostReasons: [{reason: 'Price', count: 1}],
    otherCurrencies: [],
    previous: {...TOTALS, from: query.previousFrom, to: query.previousTo},
    members: null,
    ...values,
  };
}

function renderReports({role = 'rep', getValues = () => ({}), route} = {}) {
  return renderWithProviders(ReportsScreen, {
    user: buildUser({role}),
    routes: {
      'GET /reports': route ?? (({query}) => ({body: buildReport(query, getValues(query))})),
    },
  });
}

test('gives a screen reader the figure of each chart', async () => {
  await renderReports();

  expect(await screen.findByLabelText('Card scan, 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Site survey, $66,400')).toBeOnTheScreen();
  expect(screen.getByLabelText('Won 2, Lost 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Price, 1')).toBeOnTheScreen();
});

test('shows a dash as the conversion rate without leads', async () => {
  await renderReports({getValues: () => ({leadCount: 0, conversionRate: null})});

  expect(await screen.findByText('—')).toBeOnTheScreen();
});

test('states the change from the previous period in words', async () => {
  await renderReports({getValues: () => ({conversionRate: 30, leadCount: 3})});

  expect(await screen.findByText('Up 5 points')).toBeOnTheScreen();
  expect(screen.getByText('Down 1 lead')).toBeOnTheScreen();
});

test('offers a rep no team report', async () => {
  await renderReports();

  await screen.findByText('25%');
  expect(screen.queryByRole('tab', {name: 'Team'})).toBeNull();
});

test('switches a manager from the team’s figures to their own', async () => {
  await renderReports({
    role: 'manager',
    getValues: ({scope}) => ({conversionRate: scope === 'me' ? 80 : 25}),
  });
  await screen.findByText('25%');

  fireEvent.press(screen.getByRole('tab', {name: 'Me'}));

  expect(await screen.findByText('80%')).toBeOnTheScreen();
});

test('reads out a team member’s row with its column names', async () => {
  const members = [{...TOTALS, userId: 'user-1', name: 'Arjun Mehta', openValue: 0}];
  await renderReports({role: 'manager', getValues: () => ({members})});

  expect(
    await screen.findByLabelText(
      'Arjun Mehta, Leads 4, Conversion rate 25%, Won 2, Value won $17,980',
    ),
  ).toBeOnTheScreen();
});

test('lists amounts in another currency apart', async () => {
  const otherCurrencies = [{currency: 'JPY', openValue: 500, wonValue: 7000, lostValue: 0}];
  await renderReports({getValues: () => ({otherCurrencies})});

  expect(await screen.findByText('Won in JPY')).toBeOnTheScreen();
  expect(screen.getByText(/7,000$/)).toBeOnTheScreen();
});

test('loads the report on a retry after a server failure', async () => {
  const {api} = await renderReports({route: () => SERVER_FAILURE});
  await screen.findByText('Could not load this report');
  api.routes['GET /reports'] = ({query}) => ({body: buildReport(query)});

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByText('25%')).toBeOnTheScreen();
});

test('does not show one period’s figures as another’s while offline', async () => {
  const {api, adapters} = await renderReports();
  await screen.findByText('25%');
  delete api.routes['GET /reports'];
  act(() => adapters.network.setConnected(false));

  fireEvent.press(screen.getByRole('tab', {name: 'This quarter'}));

  expect(await screen.findByText('Connect to load this report.')).toBeOnTheScreen();
});
