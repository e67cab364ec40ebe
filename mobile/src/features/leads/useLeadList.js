import {createLeadFilters} from '@sunward/domain';
import {useDeferredValue, useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {prepareLeadSearch, searchLeads} from './leadSearch';
import {countLeadsByStatus} from './leadSelectors';
import {LEAD_SORT_ORDERS} from './leadSorting';

export const QUICK_FILTER_LABELS = {
  newToday: 'New today',
  today: 'Due or overdue',
  dueToday: 'Due today',
  overdue: 'Overdue',
};

const DEFAULT_CRITERIA = {
  query: '',
  status: null,
  ownerId: null,
  quickFilter: null,
  sortOrder: 'newest',
};

function applyQuickFilter(leads, quickFilter, now) {
  if (!quickFilter) return leads;
  const filters = createLeadFilters(now);
  return leads.filter(
    filters[quickFilter] ?? (lead => filters.overdue(lead) || filters.dueToday(lead)),
  );
}

function getInitialCriteria(quickFilter = null) {
  const isFollowUpFilter = quickFilter !== null && quickFilter !== 'newToday';
  return {...DEFAULT_CRITERIA, quickFilter, sortOrder: isFollowUpFilter ? 'followUp' : 'newest'};
}

/** Returns the leads that match the list's criteria. New route `params` restart the criteria. */
export function useLeadList(params, now) {
  const [criteria, setCriteria] = useState(() => getInitialCriteria(params?.quickFilter));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params?.openedAt !== appliedParams?.openedAt) {
    setAppliedParams(params);
    setCriteria(getInitialCriteria(params?.quickFilter));
  }

  const {status, ownerId, quickFilter, sortOrder} = criteria;
  const query = useDeferredValue(criteria.query);
  const allLeads = useSelector(LEAD_SORT_ORDERS[sortOrder].selectLeads);
  useEffect(() => prepareLeadSearch(allLeads), [allLeads]);
  const filteredLeads = useMemo(
    () =>
      applyQuickFilter(
        ownerId ? allLeads.filter(lead => lead.ownerId === ownerId) : allLeads,
        quickFilter,
        now,
      ),
    [allLeads, now, ownerId, quickFilter],
  );
  const foundLeads = useMemo(() => searchLeads(filteredLeads, query), [filteredLeads, query]);
  const statusCounts = useMemo(() => countLeadsByStatus(foundLeads), [foundLeads]);
  const leads = useMemo(
    () => (status ? foundLeads.filter(lead => lead.status === status) : foundLeads),
    [foundLeads, status],
  );

  return {
    leads,
    totalCount: allLeads.length,
    statusCounts,
    criteria,
    updateCriteria: changes => setCriteria(current => ({...current, ...changes})),
    clearCriteria: () => setCriteria({...DEFAULT_CRITERIA, sortOrder}),
  };
}
