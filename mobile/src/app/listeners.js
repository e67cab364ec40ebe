import {authListeners} from '../features/auth/listeners';
import {cameraListeners} from '../features/camera/listeners';
import {estimateListeners} from '../features/estimate/listeners';
import {mediaListeners} from '../features/media/listeners';
import {organizationListeners} from '../features/organization/listeners';

/** The features' reactions to store actions. They also run in background tasks, with no UI. */
export const LISTENERS = [
  ...authListeners,
  ...organizationListeners,
  ...estimateListeners,
  ...mediaListeners,
  ...cameraListeners,
];
