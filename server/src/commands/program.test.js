import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {expect, onTestFinished, test} from 'vitest';
import {createDatabase} from '../../test/databases.js';
import {
  connectSocket,
  createClient,
  createLead,
  createTeam,
  createUser,
  pullChanges,
  useTestServer,
  waitForEvent,
} from '../../test/index.js';
import {User} from '../models/index.js';

const server = useTestServer();
const CLI_PATH = fileURLToPath(new URL('../../cli.js', import.meta.url));

function runCommand(commandLine, {input = '', databaseUrl = server.database.url} = {}) {
  return new Promise(resolve => {
    const child = execFile(
      process.execPath,
      [CLI_PATH, ...commandLine.split(' ')],
      {env: {...process.env, DATABASE_URL: databaseUrl}},
      (_error, stdout, stderr) => resolve({exitCode: child.exitCode, stdout, stderr}),
    );
    child.stdin.end(input);
  });
}

function runCreateUser(email, password) {
  const options = '--name Ada --role manager --team North --admin --password-stdin';
  return runCommand(`create-user --email ${email} ${options}`, {input: `${password}\n`});
}

test('migrate prepares an empty database that other commands refuse', async () => {
  const {url: databaseUrl, drop} = await createDatabase();
  onTestFinished(drop);

  expect((await runCommand('reset-sync', {databaseUrl})).stderr).toContain('npm run migrate');
  expect((await runCommand('migrate', {databaseUrl})).stdout).toContain('Applied 001-accounts');
  expect((await runCommand('reset-sync', {databaseUrl})).exitCode).toBe(0);
});

test('create-user creates an administrator who can sign in', async () => {
  const {exitCode} = await runCreateUser('Ada@Example.com', 'a-long-password');

  const credentials = {email: 'ada@example.com', password: 'a-long-password'};
  const {body} = await createClient().post('/auth/login', credentials);
  expect(exitCode).toBe(0);
  expect(body.user).toMatchObject({name: 'Ada', role: 'manager', isAdmin: true});
});

test('create-user refuses an email that is in use', async () => {
  const {email} = await createUser();

  expect(await runCreateUser(email.toUpperCase(), 'a-long-password')).toMatchObject({
    exitCode: 1,
    stderr: 'error: email: A user with this email already exists\n',
  });
});

test('create-user refuses a short password', async () => {
  const {stderr} = await runCreateUser('short@example.com', 'short');

  expect(stderr).toBe('error: password: Use at least 10 characters\n');
});

test('deactivate-user disconnects the user from a running server', async () => {
  const user = await createUser();
  const client = createClient(user);
  const disconnection = waitForEvent(await connectSocket(client), 'disconnect');

  await runCommand(`deactivate-user --email ${user.email}`);

  expect(await disconnection).toBe('io server disconnect');
  expect((await client.get('/leads')).status).toBe(403);
});

test('deactivate-user refuses the last administrator', async () => {
  await User.update({isAdmin: false}, {where: {}});
  const {email} = await createUser({name: 'Ada', isAdmin: true});

  expect(await runCommand(`deactivate-user --email ${email}`)).toMatchObject({
    exitCode: 1,
    stderr: 'error: Ada is the only administrator who can sign in. Add another one first.\n',
  });
});

test('deactivate-user hands leads to --successor', async () => {
  const {rep, otherRep} = await createTeam();
  const lead = await createLead({owner: rep});

  await runCommand(`deactivate-user --email ${rep.email} --successor ${otherRep.email}`);

  expect((await createClient(otherRep).get('/leads')).body.items).toMatchObject([{id: lead.id}]);
});

test('issue-password-code prints a code that sets a password', async () => {
  const {email} = await createUser();

  const {stdout} = await runCommand(`issue-password-code --email ${email}`);

  const input = {email, code: stdout.split(' ')[1], password: 'a-long-password'};
  expect((await createClient().post('/auth/set-password', input)).status).toBe(200);
});

test('configure-organization sets the public details', async () => {
  await runCommand('configure-organization --name Kiwi --region NZ --currency NZD');

  const {body} = await createClient().get('/organization');
  expect(body).toMatchObject({name: 'Kiwi', region: 'NZ', currency: 'NZD'});
});

test('configure-organization names each invalid option', async () => {
  const {stderr} = await runCommand(
    'configure-organization --region XX --time-zone Mars --currency ABC',
  );

  expect(stderr.match(/(?<=error: )\w+/g).sort()).toEqual(['currency', 'region', 'timeZone']);
});

test('reset-sync invalidates existing cursors', async () => {
  const client = createClient(await createUser());
  const {cursor} = await pullChanges(client);

  await runCommand('reset-sync');

  expect((await pullChanges(client, cursor)).shouldResetCache).toBe(true);
});
