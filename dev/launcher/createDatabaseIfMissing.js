import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const MISSING_DATABASE_CODE = '3D000';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';
const AUTHORIZATION_CODE_CLASS = '28';
const URL_EXAMPLE = 'postgres://user:password@127.0.0.1:5432/sunward_dev';

async function runSql(url, sql) {
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Returns one sentence that says what to do about `error`. It never includes the password. */
function describeFailure(error, {host, username, pathname}) {
  // pg reports a missing password with no code.
  if (error.code?.startsWith(AUTHORIZATION_CODE_CLASS) || error.message.startsWith('SASL')) {
    return `PostgreSQL at ${host} refused the login "${username}": set DATABASE_URL to one that it accepts, such as ${URL_EXAMPLE}.`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE_CODE) {
    return `PostgreSQL at ${host} does not let "${username}" create or use the database "${pathname.slice(1)}": create it for that user, or grant CREATEDB.`;
  }
  if (error instanceof pg.DatabaseError) return `PostgreSQL at ${host} failed: ${error.message}.`;
  return `No PostgreSQL server answers at ${host}: start one, or set DATABASE_URL to its address.`;
}

async function connectOrCreate(url) {
  try {
    await runSql(url, 'SELECT 1');
  } catch (error) {
    if (error.code !== MISSING_DATABASE_CODE) throw error;
    const name = decodeURIComponent(url.pathname.slice(1));
    const maintenanceUrl = Object.assign(new URL(url), {pathname: '/postgres'});
    await runSql(maintenanceUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  const url = new URL(databaseUrl);
  try {
    await connectOrCreate(url);
  } catch (error) {
    throw new Error(describeFailure(error, url), {cause: error});
  }
}
