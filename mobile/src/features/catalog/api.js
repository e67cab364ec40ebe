import {fetchAllPages} from '../../api/fetchAllPages';
import {remoteApi} from '../../api/remoteApi';
import {useStoredQuery} from '../../sync/useStoredQuery';

const catalogApi = remoteApi.enhanceEndpoints({addTagTypes: ['Products']}).injectEndpoints({
  endpoints: builder => ({
    listProducts: builder.query({
      queryFn: (_argument, _api, _options, runRequest) =>
        fetchAllPages(runRequest, {url: '/products', isPublic: true}),
      providesTags: ['Products'],
    }),
  }),
});

/** Returns every product as a `useStoredQuery` result. */
export function useProducts() {
  return useStoredQuery(catalogApi.useListProductsQuery(), 'device', 'products');
}
