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
  site: {
    recordType: 'sitePhotos',
    label: 'Site photo',
    // The record takes the upload's id, so a resend after a lost reply creates no second photo.
    buildRequest: ({id, parentId, createdAt, fields}, path) => ({
      method: 'post',
      url: `/deals/${parentId}/site-photos`,
      data: {...fields, id, createdAt, path},
    }),
  },
};
