import pg from 'pg';
import {Sequelize} from 'sequelize';
import * as models from '../models/index.js';
import {PreparingClient} from './PreparingClient.js';

const MAX_CONNECTION_COUNT = 10;
const ACQUIRE_TIMEOUT_MS = 10_000;
// A new connection starts a PostgreSQL process, which has no prepared statements yet.
const IDLE_TIMEOUT_MS = 120_000;

// Amounts, counts and change versions all stay far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// Models are module-level classes, so a process has one database, shared by all who open it.
let connection = null;

function createSequelize(databaseUrl) {
  const sequelize = new Sequelize(databaseUrl, {
    dialectModule: {...pg, Client: PreparingClient},
    logging: false,
    define: {underscored: true, timestamps: false},
    pool: {max: MAX_CONNECTION_COUNT, acquire: ACQUIRE_TIMEOUT_MS, idle: IDLE_TIMEOUT_MS},
    // Compiling a short query costs more than running it.
    dialectOptions: {options: '-c jit=off'},
  });
  for (const model of Object.values(models)) model.initialize(sequelize);
  return sequelize;
}

async function closeDatabase() {
  connection.referenceCount -= 1;
  if (connection.referenceCount > 0) return;
  const {sequelize} = connection;
  connection = null;
  await sequelize.close();
}

/** Binds the models to `databaseUrl`. Returns `{close}`; the last `close` ends the pool. */
export function openDatabase(databaseUrl) {
  connection ??= {databaseUrl, sequelize: createSequelize(databaseUrl), referenceCount: 0};
  if (connection.databaseUrl !== databaseUrl) {
    throw new Error('databaseUrl differs from the database that this process has open');
  }
  connection.referenceCount += 1;
  return {close: closeDatabase};
}

export function getSequelize() {
  if (!connection) throw new Error('No database is open; call openDatabase(databaseUrl) first');
  return connection.sequelize;
}
