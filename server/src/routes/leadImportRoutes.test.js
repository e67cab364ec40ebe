import {beforeAll, expect, test} from 'vitest';
import {buildWorkbook} from '../../test/buildWorkbook.js';
import {createImportForm, importFile} from '../../test/importFiles.js';
import {createClient, createLead, createTeam, useTestServer} from '../../test/index.js';
import {updateOrganization} from '../services/organizationService.js';

useTestServer();
beforeAll(() => updateOrganization({region: 'AU', timeZone: 'Australia/Sydney'}));

const ONE_LEAD = 'Name,Phone\nAnn Park,0491570156\n';

function buildCsv(rowCount) {
  const rows = Array.from({length: rowCount}, (_value, index) => `Ann,ann${index}@example.com`);
  return ['Name,Email', ...rows].join('\n');
}

async function postAsManager(path, content, fields) {
  const {manager} = await createTeam();
  return createClient(manager).post(path, createImportForm(content, fields));
}

test('creates the leads of a file for the chosen owner', async () => {
  const {manager, rep} = await createTeam();

  await importFile(createClient(manager), ONE_LEAD, {ownerId: rep.id});

  const {body} = await createClient(rep).get('/leads');
  expect(body.items).toMatchObject([
    {firstName: 'Ann', lastName: 'Park', phone: '+61491570156', source: 'import'},
  ]);
});

test('keeps the accents in the name of the uploaded file', async () => {
  const {manager} = await createTeam();
  const form = new FormData();
  form.set('file', new Blob([ONE_LEAD]), 'Zoë’s leads.csv');

  const {body} = await createClient(manager).post('/lead-imports', form);

  expect(body.fileName).toBe('Zoë’s leads.csv');
});

test('reports created, duplicate and failed rows that add up', async () => {
  const {manager} = await createTeam();

  const job = await importFile(
    createClient(manager),
    'Name,Phone,Roof\nAnn,0491570156,Tin\nAnn,+61491570156,\nBo,0491570157,\nCy,,',
  );

  expect(job).toMatchObject({
    status: 'completed',
    rowCount: 4,
    createdCount: 2,
    duplicateCount: 1,
    failedCount: 1,
    skippedColumns: ['Roof'],
    duplicateRows: [{rowNumber: 3, name: 'Ann', message: 'Same phone as row 2.'}],
    rowErrors: [{rowNumber: 5, name: 'Cy', message: 'Add a phone or email.'}],
  });
});

test('skips a row with the email of a teammate’s lead, in any case', async () => {
  const {manager, rep} = await createTeam();
  await createLead({owner: rep, email: 'Sam@Example.com'});

  const job = await importFile(createClient(manager), 'Name,Email\nSam,sam@example.com');

  expect(job.duplicateRows).toEqual([
    {rowNumber: 2, name: 'Sam', message: 'Same email as the lead Ann Park.'},
  ]);
});

test('ignores the leads of another team and deleted leads', async () => {
  const {manager} = await createTeam();
  const client = createClient(manager);
  await createLead({owner: (await createTeam()).rep});
  await client.delete(`/leads/${(await createLead({owner: manager})).id}`);

  expect((await importFile(client, ONE_LEAD)).createdCount).toBe(1);
});

test('creates nothing when a file is imported again', async () => {
  const client = createClient((await createTeam()).manager);
  await importFile(client, ONE_LEAD);

  expect(await importFile(client, ONE_LEAD)).toMatchObject({createdCount: 0, duplicateCount: 1});
});

test('sends the owner one alert for several batches', async () => {
  const {manager, rep} = await createTeam();

  await importFile(createClient(manager), buildCsv(600), {ownerId: rep.id});

  const {body} = await createClient(rep).get('/notifications');
  expect(body.items).toMatchObject([{title: '600 new leads'}]);
});

test('previews a chosen mapping without creating leads', async () => {
  const client = createClient((await createTeam()).manager);
  const form = createImportForm('Wer,Nummer\nAnn,0491570156', {
    columnMapping: '["fullName","phone"]',
  });

  const {body} = await client.post('/lead-imports/preview', form);

  expect(body.rows).toMatchObject([{rowNumber: 2, lead: {firstName: 'Ann'}}]);
  expect((await client.get('/leads')).body.items).toEqual([]);
});

test('lists the imports of the team only', async () => {
  const client = createClient((await createTeam()).manager);
  const job = await importFile(client, ONE_LEAD);
  const otherClient = createClient((await createTeam()).manager);

  expect((await client.get('/lead-imports')).body.items).toMatchObject([{fileName: 'leads.csv'}]);
  expect((await otherClient.get('/lead-imports')).body.items).toEqual([]);
  expect((await otherClient.get(`/lead-imports/${job.id}`)).status).toBe(404);
});

test.each(['/lead-imports', '/lead-imports/preview'])('refuses a rep at %s', async path => {
  const {rep} = await createTeam();

  expect((await createClient(rep).post(path, createImportForm(ONE_LEAD))).status).toBe(403);
});

test('refuses an owner from another team', async () => {
  const {rep} = await createTeam();

  const {body} = await postAsManager('/lead-imports', ONE_LEAD, {ownerId: rep.id});

  expect(body.error.fieldErrors).toEqual({ownerId: 'Choose an active member of your team'});
});

test.each(['{', '{"Name":"fullName"}', '["ownerId","phone"]', '["fullName"]', '[null,"phone"]'])(
  'refuses the columnMapping %s',
  async columnMapping => {
    const {body} = await postAsManager('/lead-imports', ONE_LEAD, {columnMapping});

    expect(Object.keys(body.error.fieldErrors)).toEqual(['columnMapping']);
  },
);

test('refuses more than 50,000 rows', async () => {
  const {status, body} = await postAsManager('/lead-imports', buildCsv(50_001));

  expect(status).toBe(413);
  expect(body.error.message).toBe(
    'This file has 50,001 rows. Split it into files of at most 50,000.',
  );
});

test('refuses a file over 20 MB', async () => {
  const {status} = await postAsManager('/lead-imports', Buffer.alloc(20 * 1024 * 1024 + 1));

  expect(status).toBe(413);
});

test('refuses a small workbook that expands hugely', async () => {
  const workbook = buildWorkbook({Leads: [['a'.repeat(81 * 1024 * 1024)]]});

  const {status, body} = await postAsManager('/lead-imports', workbook);

  expect(status).toBe(413);
  expect(body.error.message).toContain('more than 60 MB once unpacked');
});
