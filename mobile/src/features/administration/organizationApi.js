import {remoteApi} from '../../api/remoteApi';

const organizationApi = remoteApi.injectEndpoints({
  endpoints: builder => ({
    getOrganizationSettings: builder.query({
      async queryFn(_argument, _api, _options, runRequest) {
        const [organization, options] = await Promise.all([
          runRequest({url: '/organization'}),
          runRequest({url: '/admin/organization/options'}),
        ]);
        const error = organization.error ?? options.error;
        return error ? {error} : {data: {organization: organization.data, options: options.data}};
      },
      // The form must open on the current settings, never on those of an earlier visit.
      keepUnusedDataFor: 0,
    }),
    updateOrganization: builder.mutation({
      query: data => ({method: 'patch', url: '/admin/organization', data}),
    }),
  }),
});

export const {useGetOrganizationSettingsQuery, useUpdateOrganizationMutation} = organizationApi;
