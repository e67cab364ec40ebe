import {createSelector} from '@reduxjs/toolkit';
import {LEAD_STATUSES} from '@sunward/domain';
import {selectRecord, selectRecords} from '../../sync/recordSelectors';

export const selectLeads = state => selectRecords(state, 'leads');
export const selectLead = (state, leadId) => selectRecord(state, 'leads', leadId);

export const selectLeadDeals = createSelector(
  [state => selectRecords(state, 'deals'), (_state, leadId) => leadId],
  (deals, leadId) => deals.filter(deal => deal.leadId === leadId),
);

/** Returns the number of `leads` in each status. */
export function countLeadsByStatus(leads) {
  const counts = Object.fromEntries(LEAD_STATUSES.map(status => [status, 0]));
  for (const lead of leads) counts[lead.status] += 1;
  return counts;
}
