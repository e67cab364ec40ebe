import {mkdir} from 'node:fs/promises';
import {openDatabase} from '../../server/src/database/connection.js';
import {migrateDatabase} from '../../server/src/database/migrator.js';
import {seedDemoData} from '../demo/seedDemoData.js';

/** Migrates and seeds the database of `configuration`. Returns whether it holds demo data. */
export async function prepareDemoDatabase(configuration) {
  const connection = openDatabase(configuration.databaseUrl);
  try {
    await migrateDatabase();
    await mkdir(configuration.mediaDirectory, {recursive: true});
    return await seedDemoData({configuration});
  } finally {
    await connection.close();
  }
}
