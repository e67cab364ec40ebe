import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {SequelizeStorage, Umzug} from 'umzug';
import {getSequelize} from './connection.js';
import {queryRows, runTransaction} from './queries.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** A migration exports `up({runSql})`, which runs in a transaction of its own. */
function resolveMigration({name, path: filePath}) {
  async function runMigration() {
    const migration = await import(pathToFileURL(filePath).href);
    await runTransaction(transaction =>
      migration.up({runSql: sql => getSequelize().query(sql, {transaction})}),
    );
  }
  return {name: path.basename(name, '.js'), up: runMigration};
}

function createMigrator() {
  return new Umzug({
    migrations: {glob: ['*.js', {cwd: MIGRATIONS_DIRECTORY}], resolve: resolveMigration},
    storage: new SequelizeStorage({sequelize: getSequelize(), tableName: 'migrations'}),
    logger: undefined,
  });
}

/** Applies the pending migrations to the open database, and returns their names. */
export function migrateDatabase() {
  return runTransaction(async transaction => {
    // Two deployments that start together must not apply the same migration twice.
    await queryRows("SELECT pg_advisory_xact_lock(hashtext('migrations'))", {transaction});
    const migrations = await createMigrator().up();
    return migrations.map(migration => migration.name);
  });
}

export async function assertDatabaseIsMigrated() {
  const migrations = await createMigrator().pending();
  if (migrations.length > 0) {
    throw new Error(`Migration ${migrations[0].name} is pending; run "npm run migrate"`);
  }
}
