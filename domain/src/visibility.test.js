import {expect, test} from 'vitest';
import {canAccessRecord, canDeleteLead} from './visibility.js';

const RECORD = {teamId: 'north', ownerId: 'owner'};

test.each([
  ['its owner', {id: 'owner', role: 'partner', teamId: 'north'}, true],
  ['another rep', {id: 'other', role: 'rep', teamId: 'north'}, false],
  [
    'an administrator who is a rep',
    {id: 'other', role: 'rep', teamId: 'north', isAdmin: true},
    false,
  ],
  ["the team's manager", {id: 'other', role: 'manager', teamId: 'north'}, true],
  ["another team's manager", {id: 'other', role: 'manager', teamId: 'south'}, false],
])('decides access to a record for %s', (_name, user, isExpected) => {
  expect(canAccessRecord(user, RECORD)).toBe(isExpected);
});

test.each([
  ['a won deal', {stage: 'won', ownerId: 'owner'}],
  ["another user's deal", {stage: 'prospect', ownerId: 'other'}],
])('does not let a rep delete a lead with %s', (_name, deal) => {
  expect(canDeleteLead({id: 'owner', role: 'rep'}, [deal])).toBe(false);
});
