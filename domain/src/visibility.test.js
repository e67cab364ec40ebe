import {expect, test} from 'vitest';
import {canDeleteLead, getVisibilityScope} from './visibility.js';

test.each([
  ['a rep', {role: 'rep'}, {teamId: 'north', ownerId: 'me'}],
  ['a partner', {role: 'partner'}, {teamId: 'north', ownerId: 'me'}],
  ['an administrator who is a rep', {role: 'rep', isAdmin: true}, {teamId: 'north', ownerId: 'me'}],
  ['a manager', {role: 'manager'}, {teamId: 'north'}],
])('returns the scope of %s', (_name, user, expectedScope) => {
  expect(getVisibilityScope({id: 'me', teamId: 'north', ...user})).toEqual(expectedScope);
});

test.each([
  ['a won deal', {stage: 'won', ownerId: 'owner'}],
  ["another user's deal", {stage: 'prospect', ownerId: 'other'}],
])('does not let a rep delete a lead with %s', (_name, deal) => {
  expect(canDeleteLead({id: 'owner', role: 'rep'}, [deal])).toBe(false);
});
