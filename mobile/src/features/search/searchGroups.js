import {filterProducts, parseSearchTerms} from '@sunward/domain';
import {searchDeals} from '../deals/dealSearch';
import {searchLeads} from '../leads/leadSearch';

const PREVIEW_COUNT = 3;

/** Returns `{type, label, records}` for each type of record that has a match for `query`. */
export function findSearchGroups({leads, deals, dealSearchIndex, products}, query) {
  if (parseSearchTerms(query).length === 0) return [];
  return [
    {type: 'lead', label: 'Leads', records: searchLeads(leads, query)},
    {type: 'deal', label: 'Deals', records: searchDeals(deals, dealSearchIndex, query)},
    {type: 'product', label: 'Products', records: filterProducts(products, {query})},
  ].filter(group => group.records.length > 0);
}

/**
 * Returns the list items for `groups`: a heading, then an item per record. A lone group is listed
 * whole; with several, each shows its first records and its heading offers the rest.
 */
export function listSearchItems(groups) {
  return groups.flatMap(group => {
    const records = groups.length > 1 ? group.records.slice(0, PREVIEW_COUNT) : group.records;
    const hasMore = records.length < group.records.length;
    return [
      {id: group.type, type: 'heading', group, hasMore},
      ...records.map(record => ({id: record.id, type: group.type, record})),
    ];
  });
}
