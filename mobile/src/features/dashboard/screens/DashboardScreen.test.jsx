import {screen} from '@testing-library/react-native';
import {buildDeal, buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {setWindowSize} from '../../../../test/setWindowSize';
import {DashboardScreen} from './DashboardScreen';

test('adds up the open deals only', async () => {
  const lead = buildLead();
  const deals = [
    buildDeal({lead, value: 800000}),
    buildDeal({lead, value: 50000}),
    buildDeal({lead, value: 900000, stage: 'won'}),
  ];

  await renderWithProviders(DashboardScreen, {records: {leads: [lead], deals}});

  expect(screen.getByRole('button', {name: 'Open deal value, $8,500'})).toBeOnTheScreen();
});

test('charts the value of each open stage on a tablet', async () => {
  setWindowSize('tablet');
  const lead = buildLead();
  const deals = [buildDeal({lead, value: 800000, stage: 'proposal'})];

  await renderWithProviders(DashboardScreen, {records: {leads: [lead], deals}});

  expect(screen.getByRole('img', {name: 'Proposal · 1 deal, $8,000'})).toBeOnTheScreen();
});

test('lists follow-ups by due time', async () => {
  const leads = [
    buildLead({firstName: 'Second', lastName: 'Lead', nextFollowUpAt: '2020-01-02T00:00:00.000Z'}),
    buildLead({firstName: 'First', lastName: 'Lead', nextFollowUpAt: '2020-01-01T00:00:00.000Z'}),
  ];

  await renderWithProviders(DashboardScreen, {records: {leads}});

  expect(screen.getAllByText(/ Lead$/).map(text => text.props.children)).toEqual([
    'First Lead',
    'Second Lead',
  ]);
});
