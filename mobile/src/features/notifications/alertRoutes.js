import {ROUTES} from '../../navigation/routeNames';
import {selectRecord} from '../../sync/recordSelectors';

const SYNCED_TYPES_BY_RECORD_TYPE = {lead: 'leads', deal: 'deals'};

const LIST_ROUTES = {
  lead: [ROUTES.tabs, {screen: ROUTES.leads}, {pop: true}],
  deal: [ROUTES.tabs, {screen: ROUTES.deals}, {pop: true}],
  enquiry: [ROUTES.enquiries],
};

const DETAIL_ROUTES = {
  lead: leadId => [ROUTES.leadDetail, {leadId}],
  deal: dealId => [ROUTES.dealDetail, {dealId}],
  enquiry: enquiryId => [ROUTES.enquiryDetail, {enquiryId}],
};

/** Returns whether the payload names a lead or a deal that the cache does not hold. */
export function selectIsRecordMissing(state, {recordType, recordId}) {
  const type = SYNCED_TYPES_BY_RECORD_TYPE[recordType];
  return Boolean(type && recordId) && !selectRecord(state, type, recordId);
}

/** Returns the navigation arguments for a payload's record, or for its list if it is a summary. */
export function getRecordRoute({recordType, recordId}) {
  if (!DETAIL_ROUTES[recordType]) return [ROUTES.notifications];
  return recordId ? DETAIL_ROUTES[recordType](recordId) : LIST_ROUTES[recordType];
}
