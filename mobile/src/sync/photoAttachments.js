/**
 * For each photo `purpose`, the request that attaches an uploaded photo to its record and the type
 * of the record in the response. These routes have no precondition.
 */
export const PHOTO_ATTACHMENTS = {
  card: {
    recordType: 'leads',
    label: 'Card photo',
    buildRequest: ({parentId}, path) => ({
      method: 'put',
      url: `/leads/${parentId}/card-image`,
      data: {path},
    }),
  },
};
