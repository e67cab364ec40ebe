import {deleteExpiredJobs} from '../services/import/importJobs.js';

export const leadImportPurgeJob = {
  name: 'lead-import-purge',
  schedule: '43 3 * * *',
  run: deleteExpiredJobs,
};
