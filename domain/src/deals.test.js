import {expect, test} from 'vitest';
import {buildDealPatch, getDealRuleErrors} from './deals.js';

const CHANGED_AT = '2027-01-12T01:00:00.000Z';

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
