import {Command} from 'commander';
import {resetSyncEpoch} from '../services/organizationService.js';
import {createAdminAction} from './actions.js';

async function resetSync() {
  await resetSyncEpoch();
  console.log('Every device downloads its records again at its next sync');
}

export const resetSyncCommand = new Command('reset-sync')
  .description('invalidate every sync cursor; run it after restoring a backup')
  .action(createAdminAction(resetSync));
