import {expect, test} from 'vitest';
import {buildLeadSearchText, matchesSearchTerms, parseSearchTerms} from './search.js';

const LEAD = {
  firstName: 'Zoë',
  lastName: "O'Hara",
  company: 'Brøndum Farms',
  phone: '+61491570156',
  email: null,
};

function matchesLead(query) {
  return matchesSearchTerms(buildLeadSearchText(LEAD), parseSearchTerms(query));
}

test.each(['zoe', 'o’hara', 'zoe ohara', 'HARA zoë', 'brondum', '0491 570', '+61 (0)491', ''])(
  'finds the lead by %j',
  query => {
    expect(matchesLead(query)).toBe(true);
  },
);

test.each(['zoe smith', '0491 571', 'null'])('does not find the lead by %j', query => {
  expect(matchesLead(query)).toBe(false);
});
