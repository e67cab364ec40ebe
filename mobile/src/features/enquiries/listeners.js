import {ENQUIRY_KINDS} from '@sunward/domain';
import {appStateChanged} from '../../sync/connectionSlice';
import {pageReceived} from '../../sync/syncActions';
import {invalidateEnquiries} from './api';

/** Enquiries are not synced, but an alert tells of a new one and a lead of a converted one. */
function hasQueueChange({notifications = [], leads = []}) {
  return (
    notifications.some(notification => notification.recordType === 'enquiry') ||
    leads.some(lead => ENQUIRY_KINDS.includes(lead.source) && lead.createdAt === lead.updatedAt)
  );
}

export const enquiryQueueListeners = [
  {
    predicate: action =>
      (pageReceived.match(action) && hasQueueChange(action.payload.changes)) ||
      (appStateChanged.match(action) && action.payload),
    effect: (_action, {dispatch}) => {
      dispatch(invalidateEnquiries());
    },
  },
];
