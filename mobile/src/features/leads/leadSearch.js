import {buildLeadSearchText, buildWordStartPattern, parseSearchTerms} from '@sunward/domain';

// A batch takes a fraction of a frame.
const PREPARATION_BATCH_SIZE = 1000;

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

function filterByTerm(leads, term) {
  const matches = leads.filter(lead => getLeadSearchText(lead).includes(term));
  const wordStartPattern = buildWordStartPattern(term);
  if (!wordStartPattern) return matches;
  const expression = new RegExp(wordStartPattern);
  return matches.filter(lead => expression.test(getLeadSearchText(lead)));
}

/** Returns the `leads` whose name, company, phone or email matches each term of `query`. */
export function searchLeads(leads, query) {
  return parseSearchTerms(query).reduce(filterByTerm, leads);
}

/**
 * Builds the search text of `leads` ahead of the first keystroke, one batch per turn of the event
 * loop. Returns a function that cancels the remaining batches.
 */
export function prepareLeadSearch(leads) {
  let timer = setTimeout(prepareBatch, 0, 0);
  function prepareBatch(startIndex) {
    const endIndex = startIndex + PREPARATION_BATCH_SIZE;
    leads.slice(startIndex, endIndex).forEach(getLeadSearchText);
    if (endIndex < leads.length) timer = setTimeout(prepareBatch, 0, endIndex);
  }
  return () => clearTimeout(timer);
}
