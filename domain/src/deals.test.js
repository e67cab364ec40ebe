import {afterEach, expect, test, vi} from 'vitest';
import {
  buildDealPatch,
  getDealEditSchema,
  getDealRuleErrors,
  getDefaultCloseDate,
  getNextStage,
  isCloseDatePast,
  isDealStale,
  sumDealValues,
} from './deals.js';
import {validateFields} from './validation.js';

const CHANGED_AT = '2027-01-12T01:00:00.000Z';

afterEach(() => vi.unstubAllEnvs());

test('resets the probability to the default of the new stage', () => {
  expect(buildDealPatch({stage: 'prospect'}, {stage: 'proposal'}, CHANGED_AT).probability).toBe(50);
});

test('records when a deal closes', () => {
  expect(buildDealPatch({stage: 'proposal'}, {stage: 'won'}, CHANGED_AT).closedAt).toBe(CHANGED_AT);
});

test('clears the close time and the reason when a lost deal reopens', () => {
  expect(buildDealPatch({stage: 'lost'}, {stage: 'proposal'}, CHANGED_AT)).toMatchObject({
    closedAt: null,
    lostReason: null,
  });
});

test('leaves the probability and the reason alone when the stage stays', () => {
  expect(buildDealPatch({stage: 'lost'}, {title: 'Shed'}, CHANGED_AT)).toEqual({title: 'Shed'});
});

test('requires a reason for a lost deal', () => {
  expect(getDealRuleErrors({stage: 'lost', probability: 0, lostReason: null})).toEqual({
    lostReason: 'Add a reason for losing this deal',
  });
});

test('refuses another probability for a won deal', () => {
  expect(Object.keys(getDealRuleErrors({stage: 'won', probability: 80}))).toEqual(['probability']);
});

test.each([
  ['7 days without activity', {}, true],
  ['a minute short of 7 days', {lastActiveAt: '2027-01-05T01:01:00.000Z'}, false],
  ['a follow-up ahead', {nextFollowUpAt: '2027-01-13T00:00:00.000Z'}, false],
  ['an overdue follow-up', {nextFollowUpAt: '2027-01-11T00:00:00.000Z'}, true],
  ['a closed stage', {stage: 'won'}, false],
])('decides whether a deal with %s is stale', (_description, values, isStale) => {
  const deal = {stage: 'proposal', lastActiveAt: '2027-01-05T01:00:00.000Z', nextFollowUpAt: null};

  expect(isDealStale({...deal, ...values}, new Date(CHANGED_AT))).toBe(isStale);
});

test.each([
  ['Australia/Sydney', '2027-03-15T16:00:00+11:00', false],
  ['America/Los_Angeles', '2027-03-15T17:30:00-07:00', false],
  ['Australia/Sydney', '2027-03-16T00:30:00+11:00', true],
])('judges the close date 15 March by the local day in %s at %s', (timeZone, now, isPast) => {
  vi.stubEnv('TZ', timeZone);
  const deal = {stage: 'proposal', expectedCloseAt: '2027-03-15'};

  expect(isCloseDatePast(deal, new Date(now))).toBe(isPast);
});

test('suggests a close date 30 local days ahead', () => {
  vi.stubEnv('TZ', 'Australia/Sydney');

  expect(getDefaultCloseDate(new Date('2027-01-11T21:00:00Z'))).toBe('2027-02-11');
});

test.each([
  ['prospect', 'site_survey'],
  ['negotiation', 'won'],
  ['won', null],
])('follows %s with %s', (stage, nextStage) => {
  expect(getNextStage(stage)).toBe(nextStage);
});

test('leaves the probability out of the edit of a won deal', () => {
  const input = {title: 'Shed', value: 100, probability: 80};

  expect(validateFields(getDealEditSchema('won'), input)).toEqual({title: 'Shed', value: 100});
});

test('adds only the deals in the given currency', () => {
  const deals = [
    {value: 100, currency: 'AUD'},
    {value: 900, currency: 'USD'},
    {value: 50, currency: 'AUD'},
  ];

  expect(sumDealValues(deals, 'AUD')).toBe(150);
});
