import {remoteApi} from '../../api/remoteApi';
import {useStoredQuery} from '../../sync/useStoredQuery';

const catalogApi = remoteApi.injectEndpoints({
  endpoints: builder => ({
    listProducts: builder.query({
      query: () => ({url: '/products', params: {limit: 500}, isPublic: true}),
      transformResponse: ({items}) => items,
    }),
  }),
});

/** Returns the products as a `useStoredQuery` result. */
export function useProducts() {
  return useStoredQuery(catalogApi.useListProductsQuery(), 'device', 'products');
}
