import Papa from 'papaparse';
import {beforeAll, expect, test} from 'vitest';
import {importFile} from '../../test/importFiles.js';
import {
  createClient,
  createDeal,
  createLead,
  createLeads,
  createTeam,
  useTestServer,
} from '../../test/index.js';
import {updateOrganization} from '../services/organizationService.js';

useTestServer();
beforeAll(() => updateOrganization({region: 'DE', timeZone: 'Europe/Berlin'}));

async function exportRows(user, type = 'leads') {
  const {body} = await createClient(user).get(`/${type}/export`);
  return Papa.parse(body.toString(), {header: true, skipEmptyLines: true}).data;
}

test('sends a CSV attachment that starts with a byte order mark', async () => {
  const {manager} = await createTeam();

  const {headers, body} = await createClient(manager).get('/leads/export');

  expect(headers.get('Content-Disposition')).toBe('attachment; filename=leads.csv');
  expect(body.toString()).toMatch(/^\uFEFFFirst name,Last name,/);
});

test('exports the team’s leads without deleted ones', async () => {
  const {manager, rep} = await createTeam();
  await createLead({owner: rep, firstName: 'Kept'});
  await createLead({owner: (await createTeam()).rep});
  await createClient(rep).delete(`/leads/${(await createLead({owner: rep})).id}`);

  expect(await exportRows(manager)).toMatchObject([{'First name': 'Kept', Owner: 'Riley Chen'}]);
});

test('exports every page of leads that share a creation time', async () => {
  const {manager} = await createTeam();
  await createLeads({owner: manager, count: 1001});

  expect(await exportRows(manager)).toHaveLength(1001);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('neutralises the formula %s', async company => {
  const {manager} = await createTeam();
  await createLead({owner: manager, company});

  expect(await exportRows(manager)).toMatchObject([{Company: `'${company}`}]);
});

test('imports an export back unchanged', async () => {
  const {manager} = await createTeam();
  const values = {
    firstName: 'Zoë Ann',
    lastName: "O'Hara",
    company: "'=Acme; Inc",
    phone: '+61491570156',
    email: 'Zoe@Example.com',
    address: '1 "Bay" St, Darwin',
    postcode: '0800',
    status: 'qualified',
    systemSizeKw: 6.625,
    nextFollowUpAt: '2027-03-04T22:15:30.250Z',
    notes: '- Call first\r\n=HYPERLINK("x")\n☀️',
    createdAt: '2020-06-01T10:00:00.000Z',
  };
  await createLead({owner: manager, ...values});
  const {body: csv} = await createClient(manager).get('/leads/export');
  const otherClient = createClient((await createTeam()).manager);

  await importFile(otherClient, csv);

  expect((await otherClient.get('/leads')).body.items).toMatchObject([values]);
});

test('exports deals with their lead and their value in major units', async () => {
  const {manager, rep} = await createTeam();
  await createDeal({
    owner: rep,
    value: 899050,
    stage: 'site_survey',
    expectedCloseAt: '2027-03-15',
  });

  expect(await exportRows(manager, 'deals')).toMatchObject([
    {Lead: 'Ann Park', Stage: 'Site survey', Value: '8990.5', 'Expected close': '2027-03-15'},
  ]);
});

test.each(['/leads/export', '/deals/export'])('refuses a rep at %s', async path => {
  const {rep} = await createTeam();

  expect((await createClient(rep).get(path)).status).toBe(403);
});
