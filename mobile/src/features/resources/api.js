import {useSelector} from 'react-redux';
import {fetchAllPages} from '../../api/fetchAllPages';
import {remoteApi} from '../../api/remoteApi';
import {selectIsSignedIn} from '../../sync/sessionSlice';
import {useStoredQuery} from '../../sync/useStoredQuery';

const resourceApi = remoteApi.enhanceEndpoints({addTagTypes: ['Resources']}).injectEndpoints({
  endpoints: builder => ({
    listResources: builder.query({
      queryFn: ({isPublic}, _api, _options, runRequest) =>
        fetchAllPages(runRequest, {url: '/resources', params: {public: isPublic}, isPublic}),
      providesTags: ['Resources'],
    }),
  }),
});

/**
 * Returns the resources that the visitor or user may see, as a `useStoredQuery` result.
 * A user's list names private items, so it is stored in the scope that sign-out erases.
 */
export function useResources() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const queryResult = resourceApi.useListResourcesQuery(
    {isPublic: !isSignedIn},
    {refetchOnFocus: true},
  );
  return useStoredQuery(queryResult, isSignedIn ? 'user' : 'device', 'resources');
}
