import {createSortedRecordsSelector} from '../../sync/recordSelectors';
import {compareText} from '../../utils/compareText';
import {getLeadSearchText} from './leadSearch';

// Sorts after every ISO 8601 instant.
const NO_FOLLOW_UP = 'none';

function compareNewestFirst(left, right) {
  if (left.createdAt === right.createdAt) return compareText(left.id, right.id);
  return left.createdAt > right.createdAt ? -1 : 1;
}

function createSortOrder(label, compareLeads) {
  return {label, selectLeads: createSortedRecordsSelector('leads', compareLeads)};
}

export const LEAD_SORT_ORDERS = {
  newest: createSortOrder('Newest first', compareNewestFirst),
  followUp: createSortOrder(
    'Next follow-up',
    (left, right) =>
      compareText(left.nextFollowUpAt ?? NO_FOLLOW_UP, right.nextFollowUpAt ?? NO_FOLLOW_UP) ||
      compareNewestFirst(left, right),
  ),
  name: createSortOrder('Name', (left, right) =>
    compareText(getLeadSearchText(left), getLeadSearchText(right)),
  ),
  systemSize: createSortOrder(
    'Largest system',
    (left, right) =>
      (right.systemSizeKw ?? -1) - (left.systemSizeKw ?? -1) || compareNewestFirst(left, right),
  ),
};
