import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {openDatabase} from '../src/database/connection.js';
import {migrateDatabase} from '../src/database/migrator.js';

const DEFAULT_SERVER_URL = 'postgres://postgres@127.0.0.1:5432/postgres';

/** Returns the URL of the database `name` on the server of DATABASE_URL, or on the local one. */
export function buildDatabaseUrl(name) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

async function runMaintenanceSql(sql) {
  const client = new pg.Client({connectionString: buildDatabaseUrl('postgres')});
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates a uniquely named database, empty or a copy of `templateName`. Returns `{name, url, drop}`. */
export async function createDatabase({templateName = 'template0'} = {}) {
  const name = `sunward_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceSql(`CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(templateName)}`);
  // A test database is disposable, so its commits need not wait for the disk.
  await runMaintenanceSql(`ALTER DATABASE ${name} SET synchronous_commit = off`);
  const drop = () => runMaintenanceSql(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
  return {name, url: buildDatabaseUrl(name), drop};
}

export async function createMigratedDatabase() {
  const database = await createDatabase();
  const connection = openDatabase(database.url);
  try {
    await migrateDatabase();
  } catch (error) {
    await database.drop();
    throw error;
  } finally {
    await connection.close();
  }
  return database;
}
