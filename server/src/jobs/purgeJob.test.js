import {addDays} from 'date-fns';
import {expect, test} from 'vitest';
import {
  createActivity,
  createClient,
  createDeal,
  createDeferred,
  createLead,
  createLeads,
  createUser,
  pullChanges,
  useTestServer,
} from '../../test/index.js';
import {Activity, Deal, Lead} from '../models/index.js';
import {purgeExpiredData} from '../services/purgeService.js';
import {purgeJob} from './purgeJob.js';
import {runJob} from './scheduler.js';

useTestServer();

const purgeAfterDays = dayCount => purgeExpiredData(addDays(new Date(), dayCount));

test('keeps a deleted lead restorable for 29 days', async () => {
  const owner = await createUser();
  const lead = await createLead({owner});
  const client = createClient(owner);
  await client.delete(`/leads/${lead.id}`);

  await purgeAfterDays(29);

  expect((await client.post(`/leads/${lead.id}/restore`)).status).toBe(200);
});

test('purges a deleted lead with its deals and history after 30 days', async () => {
  const owner = await createUser();
  const deal = await createDeal({owner});
  await createActivity({deal});
  await createLead({owner});
  await createClient(owner).delete(`/leads/${deal.leadId}`);

  await purgeAfterDays(31);

  const where = {ownerId: owner.id};
  const counts = await Promise.all([Lead, Deal, Activity].map(model => model.count({where})));
  expect(counts).toEqual([1, 0, 0]);
});

test('resets only a device that missed a purged removal', async () => {
  const owner = await createUser();
  const lead = await createLead({owner});
  const client = createClient(owner);
  const stalePage = await pullChanges(client);
  await client.delete(`/leads/${lead.id}`);
  const currentPage = await pullChanges(client, stalePage.cursor);

  await purgeAfterDays(31);

  expect((await pullChanges(client, stalePage.cursor)).shouldResetCache).toBe(true);
  expect((await pullChanges(client, currentPage.cursor)).shouldResetCache).toBe(false);
});

test('completes a download of several pages of rows older than the purge', async () => {
  const owner = await createUser();
  const [lead] = await createLeads({owner, count: 2100});
  const client = createClient(owner);
  await client.delete(`/leads/${lead.id}`);
  await purgeAfterDays(31);

  const secondPage = await pullChanges(client, (await pullChanges(client)).cursor);

  expect(secondPage).toMatchObject({shouldResetCache: false, hasMore: false});
});

test('skips the job while another run holds its lock', async () => {
  const [runStarted, finishAllowed] = [createDeferred(), createDeferred()];
  const run = () => {
    runStarted.resolve();
    return finishAllowed.promise;
  };
  const firstRun = runJob({name: purgeJob.name, run});
  await runStarted.promise;

  const hasRunConcurrently = await runJob(purgeJob);
  finishAllowed.resolve();
  await firstRun;

  expect([hasRunConcurrently, await runJob(purgeJob)]).toEqual([false, true]);
});
