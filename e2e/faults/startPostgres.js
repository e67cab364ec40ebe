import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {chownSync, mkdtempSync, rmSync} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';

const readOutput = (command, ...parameters) =>
  execFileSync(command, parameters, {encoding: 'utf8'}).trim();

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` account. */
function getProcessOwner() {
  if (process.getuid?.() !== 0) return {};
  return {
    uid: Number(readOutput('id', '-u', 'postgres')),
    gid: Number(readOutput('id', '-g', 'postgres')),
  };
}

/** Starts a throwaway PostgreSQL instance on loopback, from the binaries that `pg_config` names. */
export async function startPostgres() {
  const binaryDirectory = readOutput('pg_config', '--bindir');
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'sunward-postgres-'));
  const owner = getProcessOwner();
  const port = await findFreePort();
  if (owner.uid) chownSync(dataDirectory, owner.uid, owner.gid);

  function runCommand(name, ...parameters) {
    execFileSync(path.join(binaryDirectory, name), ['-D', dataDirectory, ...parameters], {
      ...owner,
      cwd: dataDirectory,
      stdio: 'ignore',
    });
  }

  const startInstance = () =>
    runCommand('pg_ctl', 'start', '-o', `-h 127.0.0.1 -p ${port} -k ${dataDirectory}`);
  const crashInstance = () => runCommand('pg_ctl', 'stop', '-m', 'immediate');

  runCommand('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8');
  startInstance();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    startInstance,
    crashInstance,
    remove() {
      crashInstance();
      rmSync(dataDirectory, {recursive: true});
    },
  };
}
