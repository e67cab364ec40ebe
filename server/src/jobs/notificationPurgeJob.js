import {purgeOldNotifications} from '../services/alerts/notificationService.js';

export const notificationPurgeJob = {
  name: 'notification-purge',
  schedule: '37 3 * * *',
  run: () => purgeOldNotifications(),
};
