import {useEffect, useState} from 'react';
import {remoteApi} from '../../api/remoteApi';

const POLLING_INTERVAL_MS = 1000;

export const importApi = remoteApi
  .enhanceEndpoints({addTagTypes: ['LeadImports']})
  .injectEndpoints({
    endpoints: builder => ({
      listLeadImports: builder.query({
        query: () => ({url: '/lead-imports'}),
        providesTags: ['LeadImports'],
      }),
      getLeadImport: builder.query({query: id => ({url: `/lead-imports/${id}`})}),
    }),
  });

/** Returns the result of `useQuery(argument)`, polled while `isRunning(data)` holds. */
function usePolledQuery(useQuery, argument, isRunning) {
  const [pollingInterval, setPollingInterval] = useState(0);
  const query = useQuery(argument, {pollingInterval});
  const shouldPoll = Boolean(query.data) && isRunning(query.data);
  useEffect(() => setPollingInterval(shouldPoll ? POLLING_INTERVAL_MS : 0), [shouldPoll]);
  return query;
}

const isJobRunning = job => job.status === 'running';

export function useLeadImport(importId) {
  return usePolledQuery(importApi.useGetLeadImportQuery, importId, isJobRunning);
}

export function useRecentImports() {
  return usePolledQuery(importApi.useListLeadImportsQuery, undefined, ({items}) =>
    items.some(isJobRunning),
  );
}
