import {getReportRanges} from '@sunward/domain';
import {remoteApi} from '../../api/remoteApi';
import {useStoredQuery} from '../../sync/useStoredQuery';

export const reportsApi = remoteApi.enhanceEndpoints({addTagTypes: ['Reports']}).injectEndpoints({
  endpoints: builder => ({
    getReport: builder.query({
      query: params => ({url: '/reports', params}),
      providesTags: ['Reports'],
    }),
  }),
});

/** Returns the report on the `period` that contains `now`, as a `useStoredQuery` result. */
export function useReport({period, scope, now}) {
  const queryResult = reportsApi.useGetReportQuery({...getReportRanges(period, now), scope});
  return useStoredQuery(queryResult, 'user', `report.${scope}.${period}`);
}
