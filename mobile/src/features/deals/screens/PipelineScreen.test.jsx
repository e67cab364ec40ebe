import {randomUUID} from 'node:crypto';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addDays, subDays} from 'date-fns';
import {buildActivity, buildDeal, buildLead, buildUser} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {setWindowSize} from '../../../../test/setWindowSize';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {PipelineScreen} from './PipelineScreen';

const getTimeDaysAgo = dayCount => subDays(new Date(), dayCount).toISOString();

function renderPipeline(dealValuesList, {lead = buildLead(), activities = [], ...options} = {}) {
  const deals = dealValuesList.map(values => buildDeal({lead, ...values}));
  return renderWithProviders(PipelineScreen, {
    records: {leads: [lead], deals, activities},
    isOffline: true,
    ...options,
  });
}

async function chooseStage(label) {
  fireEvent.press(await screen.findByRole('button', {name: /^Stage of/}));
  fireEvent.press(await screen.findByRole('radio', {name: label}));
}

test('explains where deals come from when there are none', async () => {
  await renderPipeline([]);

  expect(await screen.findByText('No deals yet')).toBeOnTheScreen();
});

test('totals the open deals and weights them by probability', async () => {
  await renderPipeline([
    {value: 1_000_000, probability: 10},
    {value: 400_000, stage: 'proposal', probability: 50},
    {value: 900_000, stage: 'won', probability: 100, closedAt: getTimeDaysAgo(1)},
  ]);

  expect(await screen.findByText('$14,000 open · $3,000 weighted')).toBeOnTheScreen();
});

test('totals each currency separately', async () => {
  await renderPipeline([{value: 100_000}, {value: 50_000, currency: 'EUR'}]);

  expect(await screen.findByText(/^\$1,000 \+ EUR\s500$/)).toBeOnTheScreen();
});

test('opens on the first stage that has a deal', async () => {
  await renderPipeline([{stage: 'proposal'}]);

  expect(await screen.findByRole('tab', {name: 'Proposal, 1', selected: true})).toBeOnTheScreen();
});

test('shows the deals of every open stage at once on a tablet', async () => {
  setWindowSize('tablet');
  await renderPipeline([{title: 'Shed'}, {title: 'Winery', stage: 'negotiation'}]);

  expect(await screen.findByText('Shed')).toBeOnTheScreen();
  expect(screen.getByText('Winery')).toBeOnTheScreen();
});

test('lists only this month’s wins when opened from that tile', async () => {
  await renderPipeline(
    [
      {title: 'Recent win', stage: 'won', closedAt: getTimeDaysAgo(0)},
      {title: 'Earlier win', stage: 'won', closedAt: getTimeDaysAgo(40)},
    ],
    {params: {quickFilter: 'wonThisMonth', openedAt: 1}},
  );

  expect(await screen.findByText('Recent win')).toBeOnTheScreen();
  expect(screen.queryByText('Earlier win')).toBeNull();
});

test('follows a search to the stage that has the match', async () => {
  await renderPipeline([{title: 'Shed'}, {title: 'Home 6.6 kW', stage: 'negotiation'}]);

  fireEvent.press(await screen.findByRole('button', {name: 'Search deals'}));
  fireEvent.changeText(screen.getByRole('searchbox'), '6.6');

  expect(await screen.findByText('Home 6.6 kW')).toBeOnTheScreen();
});

test('marks a deal that has been inactive for nine days', async () => {
  await renderPipeline([{createdAt: getTimeDaysAgo(9)}]);

  expect(await screen.findByText('Quiet 9 days')).toBeOnTheScreen();
});

test('counts inactive days from the latest activity on the lead', async () => {
  const lead = buildLead();
  const activities = [buildActivity({lead, at: getTimeDaysAgo(8)})];
  await renderPipeline([{createdAt: getTimeDaysAgo(30)}], {lead, activities});

  expect(await screen.findByText('Quiet 8 days')).toBeOnTheScreen();
});

test('does not mark a deal whose lead has a follow-up ahead', async () => {
  const lead = buildLead({nextFollowUpAt: addDays(new Date(), 1).toISOString()});
  await renderPipeline([{title: 'Shed', createdAt: getTimeDaysAgo(9)}], {lead});

  await screen.findByText('Shed');
  expect(screen.queryByText(/^Quiet/)).toBeNull();
});

test('moves a deal to the stage chosen on its card', async () => {
  await renderPipeline([{stage: 'prospect'}]);

  await chooseStage(/^Negotiation/);

  expect(await screen.findByRole('tab', {name: 'Negotiation, 1'})).toBeOnTheScreen();
});

test('blocks a move to lost without a reason', async () => {
  const {store} = await renderPipeline([{stage: 'proposal'}]);

  await chooseStage('Lost');
  fireEvent.press(await screen.findByRole('button', {name: 'Mark as lost'}));

  expect(await screen.findByText('Add a reason for losing this deal')).toBeOnTheScreen();
  expect(selectOutboxEntries(store.getState())).toEqual([]);
});

test('moves a deal to lost with a common reason', async () => {
  const {store} = await renderPipeline([{stage: 'proposal'}]);

  await chooseStage('Lost');
  fireEvent.press(await screen.findByRole('radio', {name: 'Finance declined'}));
  fireEvent.press(screen.getByRole('button', {name: 'Mark as lost'}));

  await waitFor(() =>
    expect(selectOutboxEntries(store.getState())).toMatchObject([
      {fields: {stage: 'lost', lostReason: 'Finance declined'}},
    ]),
  );
});

test('offers a rep no multi-select', async () => {
  await renderPipeline([{title: 'Shed'}]);

  await screen.findByText('Shed');
  expect(screen.queryByRole('button', {name: 'Select deals'})).toBeNull();
});

test('starts a manager’s selection on a long press', async () => {
  await renderPipeline([{title: 'Shed'}], {user: buildUser({role: 'manager'})});

  fireEvent(await screen.findByText('Shed'), 'longPress');

  expect(screen.getByRole('button', {name: 'Reassign 1 deal'})).toBeOnTheScreen();
});

test('filters a manager’s pipeline by owner', async () => {
  await renderPipeline([{}, {ownerId: randomUUID()}], {user: buildUser({role: 'manager'})});

  fireEvent.press(await screen.findByRole('button', {name: 'Filter deals'}));
  fireEvent.press(await screen.findByRole('button', {name: /^Owner/}));
  fireEvent.press(await screen.findByRole('radio', {name: /Mia Chen/}));

  expect(await screen.findByRole('button', {name: 'Show 1 deal'})).toBeOnTheScreen();
});

test('offers to close a search that was typed before a rotation', async () => {
  setWindowSize('tablet');
  await renderPipeline([{title: 'Shed'}]);
  fireEvent.changeText(await screen.findByRole('searchbox'), 'winery');
  act(() => setWindowSize('phone'));

  fireEvent.press(screen.getByRole('button', {name: 'Close search'}));

  expect(await screen.findByText('Shed')).toBeOnTheScreen();
});
