import {expect, test} from 'vitest';
import {
  createClient,
  createDeferred,
  createTeam,
  useTestServer,
  waitForBlockedQuery,
} from '../../../test/index.js';
import {queryRows} from '../../database/queries.js';
import {runTeamWrite} from '../sync/teamWrite.js';
import {updateUser} from '../userService.js';
import {endStalledImports} from './endImport.js';
import {deleteExpiredJobs, findJob, insertJob, recordBatch} from './importJobs.js';
import {encodeBatches} from './rowBatches.js';
import {runImport} from './runImport.js';

useTestServer();

function createJob(manager, owner = manager) {
  return insertJob({
    teamId: manager.teamId,
    userId: manager.id,
    ownerId: owner.id,
    fileName: 'leads.csv',
    rowCount: 2,
    skippedColumns: [],
    skippedSheets: [],
  });
}

/** Saves two batches of one lead each. */
function runJob(job, user, signal = new AbortController().signal) {
  const buildResult = rowNumber => ({
    rowNumber,
    name: 'Ann',
    lead: {firstName: 'Ann', email: `ann${rowNumber}@example.com`},
  });
  const batches = [2, 3].flatMap(rowNumber => encodeBatches([rowNumber], buildResult));
  return runImport(job, {user, batches, signal});
}

function backdateJob({id}, interval) {
  return queryRows(
    'UPDATE lead_imports SET created_at = now() - $interval::interval, updated_at = now() - $interval::interval WHERE id = $id',
    {bind: {id, interval}},
  );
}

test('creates each lead once when two imports run at once', async () => {
  const {manager} = await createTeam();
  const jobs = [await createJob(manager), await createJob(manager)];

  await Promise.all(jobs.map(job => runJob(job, manager)));

  expect((await createClient(manager).get('/leads')).body.items).toHaveLength(2);
});

test('keeps the saved batch and fails when the server shuts down', async () => {
  const {manager} = await createTeam();
  const job = await createJob(manager);
  const abortController = new AbortController();
  const [locked, released] = [createDeferred(), createDeferred()];
  const otherWrite = runTeamWrite(manager.teamId, () => {
    locked.resolve();
    return released.promise;
  });
  await locked.promise;
  const run = runJob(job, manager, abortController.signal);
  await waitForBlockedQuery();

  abortController.abort();
  released.resolve();
  await Promise.all([otherWrite, run]);

  expect(await findJob(manager.teamId, job.id)).toMatchObject({status: 'failed', createdCount: 1});
});

test('fails when the owner has been deactivated', async () => {
  const {manager, rep} = await createTeam();
  const job = await createJob(manager, rep);
  await updateUser(rep.id, {active: false});

  await runJob(job, manager);

  expect(await findJob(manager.teamId, job.id)).toMatchObject({
    status: 'failed',
    failureMessage: expect.stringContaining('no longer an active member'),
  });
});

test('reports a job whose process died as failed', async () => {
  const {manager} = await createTeam();
  const job = await createJob(manager);
  await backdateJob(job, '61 seconds');

  const {body} = await createClient(manager).get(`/lead-imports/${job.id}`);

  expect(body).toMatchObject({
    status: 'failed',
    failureMessage: expect.stringContaining('interrupted'),
  });
});

test('alerts the owner once to the leads of a job whose process died', async () => {
  const {manager, rep} = await createTeam();
  const job = await createJob(manager, rep);
  await recordBatch(job.id, {createdCount: 250, duplicateRows: [], failedRows: []}, {});
  await backdateJob(job, '61 seconds');

  await Promise.all([endStalledImports(), endStalledImports()]);

  expect((await createClient(rep).get('/notifications')).body.items).toMatchObject([
    {title: '250 new leads'},
  ]);
});

test('deletes a report after 30 days', async () => {
  const {manager} = await createTeam();
  const [oldJob, recentJob] = [await createJob(manager), await createJob(manager)];
  await backdateJob(oldJob, '31 days');

  await deleteExpiredJobs();

  expect((await createClient(manager).get('/lead-imports')).body.items).toMatchObject([
    {id: recentJob.id},
  ]);
});
