import {useEffect, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useProducts} from '../catalog/api';
import {selectDealSearchIndex} from '../deals/dealSearch';
import {selectSortedDeals} from '../deals/dealSelectors';
import {prepareLeadSearch} from '../leads/leadSearch';
import {LEAD_SORT_ORDERS} from '../leads/leadSorting';
import {findSearchGroups} from './searchGroups';

/** Returns the groups of `findSearchGroups` for `query`, from the records on the device. */
export function useSearchGroups(query) {
  const leads = useSelector(LEAD_SORT_ORDERS.newest.selectLeads);
  const deals = useSelector(selectSortedDeals);
  const dealSearchIndex = useSelector(selectDealSearchIndex);
  const {data: products} = useProducts();
  useEffect(() => prepareLeadSearch(leads), [leads]);

  return useMemo(
    () => findSearchGroups({leads, deals, dealSearchIndex, products: products ?? []}, query),
    [dealSearchIndex, deals, leads, products, query],
  );
}
