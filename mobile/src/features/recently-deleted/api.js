import {fetchAllPages} from '../../api/fetchAllPages';
import {remoteApi} from '../../api/remoteApi';
import {syncNow} from '../../sync/syncThunks';
import {compareText} from '../../utils/compareText';

const deletedLeadApi = remoteApi.enhanceEndpoints({addTagTypes: ['DeletedLeads']}).injectEndpoints({
  endpoints: builder => ({
    listDeletedLeads: builder.query({
      async queryFn(_argument, _api, _options, runRequest) {
        const {data, error} = await fetchAllPages(runRequest, {
          url: '/leads',
          params: {deleted: true},
        });
        if (error) return {error};
        return {data: data.sort((left, right) => compareText(right.deletedAt, left.deletedAt))};
      },
      providesTags: ['DeletedLeads'],
    }),
    restoreDeletedLead: builder.mutation({
      async queryFn(leadId, {dispatch}, _options, runRequest) {
        const result = await runRequest({method: 'post', url: `/leads/${leadId}/restore`});
        // The pull brings the lead back to this device with its deals and history.
        if (!result.error) await dispatch(syncNow());
        return result;
      },
      invalidatesTags: ['DeletedLeads'],
    }),
  }),
});

export const {useListDeletedLeadsQuery, useRestoreDeletedLeadMutation} = deletedLeadApi;
