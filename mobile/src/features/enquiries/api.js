import {remoteApi} from '../../api/remoteApi';

const TAGS = ['Enquiries'];

export const enquiryQueueApi = remoteApi.enhanceEndpoints({addTagTypes: TAGS}).injectEndpoints({
  endpoints: builder => ({
    listEnquiries: builder.infiniteQuery({
      query: ({queryArg: status, pageParam: cursor}) => ({
        url: '/enquiries',
        params: {status, cursor},
      }),
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
      providesTags: TAGS,
    }),
    getQueueSummary: builder.query({
      query: () => ({url: '/enquiries/summary'}),
      providesTags: TAGS,
    }),
    getEnquiry: builder.query({
      query: enquiryId => ({url: `/enquiries/${encodeURIComponent(enquiryId)}`}),
      providesTags: TAGS,
    }),
    updateEnquiryStatus: builder.mutation({
      query: ({enquiryId, status}) => ({
        method: 'PATCH',
        url: `/enquiries/${enquiryId}`,
        data: {status},
      }),
      invalidatesTags: TAGS,
    }),
    convertEnquiry: builder.mutation({
      query: ({enquiryId, ownerId}) => ({
        method: 'POST',
        url: `/enquiries/${enquiryId}/convert`,
        data: {ownerId},
        // An enquiry converts only once, so the same choice after a lost reply is the same request.
        headers: {'Idempotency-Key': `convert-enquiry:${enquiryId}:${ownerId}`},
      }),
      invalidatesTags: TAGS,
    }),
  }),
});

export function invalidateEnquiries() {
  return enquiryQueueApi.util.invalidateTags(TAGS);
}
