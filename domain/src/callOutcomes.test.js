import {expect, test} from 'vitest';
import {buildCallLeadPatch, formatCallSummary, suggestNextFollowUp} from './callOutcomes.js';

const getLocalTime = (day, hours) => new Date(2027, 0, day, hours).toISOString();
const NOW = new Date(2027, 0, 12, 10);

test.each([
  ['reached', getLocalTime(15, 9)],
  ['no_answer', getLocalTime(13, 9)],
  ['voicemail', getLocalTime(13, 9)],
  ['wrong_number', null],
])('replaces a follow-up that is due today after the outcome %s', (outcome, expectedTime) => {
  const lead = {nextFollowUpAt: getLocalTime(12, 15)};

  expect(suggestNextFollowUp(lead, outcome, NOW)).toBe(expectedTime);
});

test('keeps a follow-up on a later day', () => {
  const lead = {nextFollowUpAt: getLocalTime(20, 14)};

  expect(suggestNextFollowUp(lead, 'reached', NOW)).toBe(getLocalTime(20, 14));
});

test.each([
  ['new', 'reached', 'contacted'],
  ['new', 'no_answer', undefined],
  ['qualified', 'reached', undefined],
])('gives a %s lead, after the outcome %s, the status %s', (status, outcome, expectedStatus) => {
  expect(buildCallLeadPatch({status}, {outcome}).status).toBe(expectedStatus);
});

test('joins the outcome and the note', () => {
  expect(formatCallSummary({outcome: 'reached', note: 'Wants a battery'})).toBe(
    'Reached – Wants a battery',
  );
});
