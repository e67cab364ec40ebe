/** Returns the records that a write response changed, as `{type, record, previousUpdatedAt}`. */
export function listWrites(type, {record, previousUpdatedAt = null, relatedRecords = []}) {
  return record ? [{type, record, previousUpdatedAt}, ...relatedRecords] : relatedRecords;
}
