import {Command} from 'commander';
import {migrateDatabase} from '../database/migrator.js';
import {createDatabaseAction} from './actions.js';

async function applyMigrations() {
  for (const name of await migrateDatabase()) console.log(`Applied ${name}`);
  console.log('The database is up to date');
}

export const migrateCommand = new Command('migrate')
  .description('apply the pending database migrations')
  .action(createDatabaseAction(applyMigrations));
