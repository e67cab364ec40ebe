import {remoteApi} from '../../api/remoteApi';

const catalogAdministrationApi = remoteApi
  .enhanceEndpoints({addTagTypes: ['Products', 'Resources']})
  .injectEndpoints({
    endpoints: builder => ({
      getProductForEditing: builder.query({
        query: productId => ({url: `/products/${productId}`}),
        // The form must open on the current product, never on that of an earlier visit.
        keepUnusedDataFor: 0,
      }),
      createProduct: builder.mutation({
        query: data => ({method: 'post', url: '/admin/products', data}),
        invalidatesTags: ['Products'],
      }),
      updateProduct: builder.mutation({
        query: ({id, ...data}) => ({method: 'patch', url: `/admin/products/${id}`, data}),
        invalidatesTags: ['Products'],
      }),
      deleteProduct: builder.mutation({
        query: id => ({method: 'delete', url: `/admin/products/${id}`}),
        invalidatesTags: ['Products'],
      }),
      createResource: builder.mutation({
        query: data => ({method: 'post', url: '/admin/resources', data}),
        invalidatesTags: ['Resources'],
      }),
      updateResource: builder.mutation({
        query: ({id, ...data}) => ({method: 'patch', url: `/admin/resources/${id}`, data}),
        invalidatesTags: ['Resources'],
      }),
      deleteResource: builder.mutation({
        query: id => ({method: 'delete', url: `/admin/resources/${id}`}),
        invalidatesTags: ['Resources'],
      }),
    }),
  });

export const {
  useGetProductForEditingQuery,
  useCreateProductMutation,
  useUpdateProductMutation,
  useDeleteProductMutation,
  useCreateResourceMutation,
  useUpdateResourceMutation,
  useDeleteResourceMutation,
} = catalogAdministrationApi;
