import {ApiError} from '../api/ApiError';

/**
 * Returns the records that a write response changed, as `{type, record, previousUpdatedAt}`. It
 * throws for a response of another shape, which comes from a proxy and acknowledges nothing.
 */
export function listWrites(type, {record, previousUpdatedAt = null, relatedRecords}) {
  if (record) return [{type, record, previousUpdatedAt}, ...(relatedRecords ?? [])];
  if (!relatedRecords) throw new ApiError();
  return relatedRecords;
}
