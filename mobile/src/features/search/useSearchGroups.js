import {filterProducts} from '@sunward/domain';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectTable} from '../../sync/recordSelectors';
import {useProducts} from '../catalog/api';
import {searchDeals} from '../deals/dealSearch';
import {selectSortedDeals} from '../deals/dealSelectors';
import {searchLeads} from '../leads/leadSearch';
import {LEAD_SORT_ORDERS} from '../leads/leadSorting';

/** Returns `{type, label, records}` for each type with a match for `query`, from the device alone. */
export function useSearchGroups(query) {
  const leads = useSelector(LEAD_SORT_ORDERS.newest.selectLeads);
  const leadTable = useSelector(state => selectTable(state, 'leads'));
  const deals = useSelector(selectSortedDeals);
  const {data: products} = useProducts();

  return useMemo(() => {
    if (query === '') return [];
    return [
      {type: 'lead', label: 'Leads', records: searchLeads(leads, query)},
      {type: 'deal', label: 'Deals', records: searchDeals(deals, leadTable, query)},
      {type: 'product', label: 'Products', records: filterProducts(products ?? [], {query})},
    ].filter(group => group.records.length > 0);
  }, [deals, leadTable, leads, products, query]);
}
