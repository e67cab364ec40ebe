import {createSelector} from '@reduxjs/toolkit';
import {matchesSearchTerms, normalizeSearchText, parseSearchTerms} from '@sunward/domain';
import {selectRecords} from '../../sync/recordSelectors';
import {getLeadSearchText} from '../leads/leadSearch';
import {selectLeads} from '../leads/leadSelectors';

/** Returns a Map from each of `deals` to the search text of its title and, if visible, its lead. */
export function buildDealSearchIndex(deals, leads) {
  const leadTexts = new Map(deals.map(deal => [deal.leadId, '']));
  for (const lead of leads) {
    if (leadTexts.has(lead.id)) leadTexts.set(lead.id, getLeadSearchText(lead));
  }
  return new Map(
    deals.map(deal => [deal, `${normalizeSearchText(deal.title)} ${leadTexts.get(deal.leadId)}`]),
  );
}

export const selectDealSearchIndex = createSelector(
  [state => selectRecords(state, 'deals'), selectLeads],
  buildDealSearchIndex,
);

/** Returns the `deals` whose text in `searchIndex` contains each term of `query`. */
export function searchDeals(deals, searchIndex, query) {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return deals;
  // A query such as "6.6" parses as the phone number "66", so it also matches as typed.
  const phrase = normalizeSearchText(query).trim();

  return deals.filter(deal => {
    const searchText = searchIndex.get(deal);
    return searchText.includes(phrase) || matchesSearchTerms(searchText, terms);
  });
}
