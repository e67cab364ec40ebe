import {remoteApi} from '../../api/remoteApi';

function defineUserMutation(builder, method, pathSuffix = '') {
  return builder.mutation({
    query: ({userId, ...data}) => ({method, url: `/admin/users/${userId}${pathSuffix}`, data}),
    invalidatesTags: ['People'],
  });
}

const peopleApi = remoteApi.enhanceEndpoints({addTagTypes: ['People']}).injectEndpoints({
  endpoints: builder => ({
    listPeople: builder.query({
      query: () => ({url: '/admin/users'}),
      transformResponse: page =>
        page.items.sort((left, right) => left.name.localeCompare(right.name)),
      providesTags: ['People'],
    }),
    getPerson: builder.query({
      query: userId => ({url: `/admin/users/${userId}`}),
      providesTags: ['People'],
    }),
    createPerson: builder.mutation({
      query: data => ({method: 'post', url: '/admin/users', data}),
      invalidatesTags: ['People'],
    }),
    updatePerson: defineUserMutation(builder, 'patch'),
    deactivatePerson: defineUserMutation(builder, 'post', '/deactivate'),
    reactivatePerson: defineUserMutation(builder, 'post', '/reactivate'),
    issuePasswordCode: defineUserMutation(builder, 'post', '/password-code'),
    signOutPersonDevices: defineUserMutation(builder, 'delete', '/sessions'),
  }),
});

export const {
  useListPeopleQuery,
  useGetPersonQuery,
  useCreatePersonMutation,
  useUpdatePersonMutation,
  useDeactivatePersonMutation,
  useReactivatePersonMutation,
  useIssuePasswordCodeMutation,
  useSignOutPersonDevicesMutation,
} = peopleApi;
