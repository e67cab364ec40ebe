import {purgeExpiredData} from '../services/purgeService.js';

export const purgeJob = {name: 'purge', schedule: '17 * * * *', run: () => purgeExpiredData()};
