// The app mounts these routers in the alphabetical order of their names, so a fixed path such as
// /leads/export needs a router whose name sorts before the one with /leads/:id.
export {activityRoutes} from './activityRoutes.js';
export {administrationRoutes} from './administrationRoutes.js';
export {authRoutes} from './authRoutes.js';
export {csvExportRoutes} from './csvExportRoutes.js';
export {dealRoutes} from './dealRoutes.js';
export {enquiryQueueRoutes} from './enquiryQueueRoutes.js';
export {enquirySubmissionRoutes} from './enquirySubmissionRoutes.js';
export {healthRoutes} from './healthRoutes.js';
export {leadImportRoutes} from './leadImportRoutes.js';
export {leadRoutes} from './leadRoutes.js';
export {mediaRoutes} from './mediaRoutes.js';
export {notificationRoutes} from './notificationRoutes.js';
export {organizationRoutes} from './organizationRoutes.js';
export {productRoutes} from './productRoutes.js';
export {profileRoutes} from './profileRoutes.js';
export {reassignmentRoutes} from './reassignmentRoutes.js';
export {reportRoutes} from './reportRoutes.js';
export {resourceRoutes} from './resourceRoutes.js';
export {scanRoutes} from './scanRoutes.js';
export {solarRoutes} from './solarRoutes.js';
export {syncRoutes} from './syncRoutes.js';
