/**
 * The synced record types, each with its largest average bucket size. Android cannot read an
 * AsyncStorage value above 2 MB, so a bucket of maximum-length records must stay below that.
 */
export const RECORDS_PER_BUCKET = {
  leads: 64,
  deals: 128,
  activities: 64,
  stageChanges: 256,
  notifications: 256,
  users: 256,
  siteSurveys: 64,
  sitePhotos: 256,
  proposals: 8,
  productPrices: 256,
};

export const RECORD_TYPES = Object.keys(RECORDS_PER_BUCKET);

/** Returns an object with the value of `createValue(type)` under each record type. */
export function mapRecordTypes(createValue) {
  return Object.fromEntries(RECORD_TYPES.map(type => [type, createValue(type)]));
}
