/** Returns the request that creates the record of `entry` under its client-generated id. */
export function buildCreateRequest(url, entry) {
  return {
    method: 'post',
    url,
    data: {...entry.fields, id: entry.recordId, createdAt: entry.createdAt},
  };
}

/** Returns the request that sends the touched fields of `entry` with its precondition. */
export function buildPatchRequest(collectionUrl, entry, extraFields) {
  return {
    method: 'patch',
    url: `${collectionUrl}/${entry.recordId}`,
    data: {...entry.fields, ...extraFields, updatedAt: entry.baseUpdatedAt},
  };
}
