import {fetchAllPages} from '../../api/fetchAllPages';
import {remoteApi} from '../../api/remoteApi';
import {selectStoredValue} from '../../sync/storedValues';
import {useStoredQuery} from '../../sync/useStoredQuery';

const VALUE_NAME = 'products';

const catalogApi = remoteApi.enhanceEndpoints({addTagTypes: ['Products']}).injectEndpoints({
  endpoints: builder => ({
    listProducts: builder.query({
      queryFn: (_argument, _api, _options, runRequest) =>
        fetchAllPages(runRequest, {url: '/products', isPublic: true}),
      providesTags: ['Products'],
    }),
  }),
});

export const isProductsLoadedAction = catalogApi.endpoints.listProducts.matchFulfilled;

/** Returns when the server last sent the products, in epoch milliseconds, or undefined. */
export function selectProductsFetchedAt(state) {
  return selectStoredValue(state, 'device', VALUE_NAME)?.fetchedAt;
}

/** Returns every product as a `useStoredQuery` result. */
export function useProducts() {
  const queryResult = catalogApi.useListProductsQuery(undefined, {refetchOnFocus: true});
  return useStoredQuery(queryResult, 'device', VALUE_NAME);
}
