// A job is `{name, schedule, run(configuration)}`, where `schedule` is a cron expression.
export {purgeJob} from './purgeJob.js';
