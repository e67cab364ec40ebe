import {authListeners} from '../features/auth/listeners';
import {estimateListeners} from '../features/estimate/listeners';
import {organizationListeners} from '../features/organization/listeners';

/** The features' reactions to store actions. They also run in background tasks, with no UI. */
export const LISTENERS = [...authListeners, ...organizationListeners, ...estimateListeners];
