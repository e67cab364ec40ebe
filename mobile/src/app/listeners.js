import {authListeners} from '../features/auth/listeners';
import {callOutcomeListeners} from '../features/call-outcome/listeners';
import {cameraListeners} from '../features/camera/listeners';
import {catalogListeners} from '../features/catalog/listeners';
import {enquiryQueueListeners} from '../features/enquiries/listeners';
import {estimateListeners} from '../features/estimate/listeners';
import {mediaListeners} from '../features/media/listeners';
import {notificationListeners} from '../features/notifications/listeners';
import {organizationListeners} from '../features/organization/listeners';
import {reminderListeners} from '../features/reminders/listeners';
import {reportListeners} from '../features/reports/listeners';
import {requestListeners} from '../features/requests/listeners';

/** The features' reactions to store actions. They also run in background tasks, with no UI. */
export const LISTENERS = [
  ...authListeners,
  ...organizationListeners,
  ...estimateListeners,
  ...mediaListeners,
  ...cameraListeners,
  ...notificationListeners,
  ...reminderListeners,
  ...callOutcomeListeners,
  ...reportListeners,
  ...enquiryQueueListeners,
  ...catalogListeners,
  ...requestListeners,
];
