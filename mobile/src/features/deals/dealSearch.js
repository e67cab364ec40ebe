import {weakMapMemoize} from '@reduxjs/toolkit';
import {normalizeSearchText, parseSearchTerms} from '@sunward/domain';
import {findRecord} from '../../sync/recordTable';
import {getLeadSearchText} from '../leads/leadSearch';

const getTitleSearchText = weakMapMemoize(deal => normalizeSearchText(deal.title));

/** Returns the `deals` whose title or lead, found in `leadTable`, contains each term of `query`. */
export function searchDeals(deals, leadTable, query) {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return deals;
  // A query such as "6.6" parses as the phone number "66", so titles also match it as typed.
  const phrase = normalizeSearchText(query).trim();

  return deals.filter(deal => {
    const titleText = getTitleSearchText(deal);
    if (titleText.includes(phrase)) return true;
    const lead = findRecord(leadTable, deal.leadId);
    const leadText = lead ? getLeadSearchText(lead) : '';
    return terms.every(term => titleText.includes(term) || leadText.includes(term));
  });
}
