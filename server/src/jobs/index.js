// A job is `{name, schedule, run(configuration)}`, where `schedule` is a cron expression.
export {leadImportPurgeJob} from './leadImportPurgeJob.js';
export {mediaPurgeJob} from './mediaPurgeJob.js';
export {notificationPurgeJob} from './notificationPurgeJob.js';
export {purgeJob} from './purgeJob.js';
export {stalledImportJob} from './stalledImportJob.js';
