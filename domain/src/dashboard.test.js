import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {
  calculateLeadFigures,
  calculatePipelineFigures,
  createWonThisMonthFilter,
} from './dashboard.js';

const NOW = new Date('2027-01-12T10:00+11:00');

beforeEach(() => vi.stubEnv('TZ', 'Australia/Sydney'));
afterEach(() => vi.unstubAllEnvs());

function buildLead(followUpTime) {
  return {
    createdAt: '2026-12-01T00:00:00.000Z',
    nextFollowUpAt: new Date(followUpTime).toISOString(),
  };
}

test('counts an earlier follow-up of today as overdue and not as due', () => {
  expect(calculateLeadFigures([buildLead('2027-01-12T08:30+11:00')], NOW)).toMatchObject({
    overdueCount: 1,
    dueTodayCount: 0,
  });
});

test('ends today at local midnight', () => {
  const leads = [buildLead('2027-01-12T23:59+11:00'), buildLead('2027-01-13T00:00+11:00')];

  expect(calculateLeadFigures(leads, NOW).dueTodayCount).toBe(1);
});

test('lists follow-ups by due time', () => {
  const leads = ['2027-01-12T15:00+11:00', '2027-01-11T16:00+11:00', '2027-01-12T11:00+11:00'].map(
    buildLead,
  );

  expect(calculateLeadFigures(leads, NOW).followUpLeads).toEqual([leads[1], leads[2], leads[0]]);
});

test('counts a win in the local month in which it closed', () => {
  const deal = {stage: 'won', closedAt: '2027-01-31T21:30:00.000Z'};
  const days = ['2027-01-15', '2027-02-15', '2027-03-15'];

  expect(days.map(day => createWonThisMonthFilter(new Date(day))(deal))).toEqual([
    false,
    true,
    false,
  ]);
});

test('adds only open deals in the given currency', () => {
  const deals = [
    {stage: 'proposal', value: 1000, currency: 'AUD', probability: 50},
    {stage: 'proposal', value: 7000, currency: 'NZD', probability: 50},
    {stage: 'won', value: 9000, currency: 'AUD', probability: 100},
  ];

  expect(calculatePipelineFigures(deals, 'AUD')).toMatchObject({
    openValue: 1000,
    weightedValue: 500,
  });
});
