import {buildLeadSearchText, parseSearchTerms} from '@sunward/domain';

// A record is immutable, so its search text is built once.
const searchTextsByLead = new WeakMap();

export function getLeadSearchText(lead) {
  let searchText = searchTextsByLead.get(lead);
  if (searchText === undefined) {
    searchText = buildLeadSearchText(lead).trimStart();
    searchTextsByLead.set(lead, searchText);
  }
  return searchText;
}

/** Returns the `leads` whose name, company, phone or email contains each term of `query`. */
export function searchLeads(leads, query) {
  return parseSearchTerms(query).reduce(
    (matches, term) => matches.filter(lead => getLeadSearchText(lead).includes(term)),
    leads,
  );
}
