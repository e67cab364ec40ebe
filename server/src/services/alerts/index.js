export {notifyDealsChanged} from './dealAlerts.js';
export {notifyNewEnquiry, runManagerTeamWrites} from './enquiryAlerts.js';
export {notifyLeadsAssigned} from './leadAlerts.js';
