import {insertJob} from '../../src/services/import/importJobs.js';
import {createEnquiry} from '../enquiryFactories.js';
import {createUser} from '../factories.js';
import {createFileForm, REPORT_PATH} from './requestBuilders.js';

const createCsvForm = () => createFileForm('name,phone\nBo Lind,0491570157\n', 'leads.csv');

async function createEnquiryPath() {
  return `/enquiries/${(await createEnquiry()).id}`;
}

export const ANY_MANAGER_REQUESTS = {
  'GET /reports (team)': ({client}) => client.get(`${REPORT_PATH}&scope=team`),
  'GET /enquiries': ({client}) => client.get('/enquiries'),
  'GET /enquiries/summary': ({client}) => client.get('/enquiries/summary'),
  'GET /enquiries/:id': async ({client}) => client.get(await createEnquiryPath()),
  'PATCH /enquiries/:id': async ({client}) =>
    client.patch(await createEnquiryPath(), {status: 'closed'}),
  'POST /enquiries/:id/convert': async ({client}) =>
    client.post(`${await createEnquiryPath()}/convert`, {}),
  'POST /reassignments': ({client, caller, lead}) =>
    client.post('/reassignments', {ownerId: caller?.id, leadIds: [lead.id]}),
  'GET /leads/export': ({client}) => client.get('/leads/export'),
  'GET /deals/export': ({client}) => client.get('/deals/export'),
  'GET /lead-imports': ({client}) => client.get('/lead-imports'),
  'POST /lead-imports': ({client}) => client.post('/lead-imports', createCsvForm()),
  'POST /lead-imports/preview': ({client}) => client.post('/lead-imports/preview', createCsvForm()),
};

/** Records an import by another manager of the team of `owner`, and returns its id. */
export async function createTeamImport({owner: {id: ownerId, teamId}}) {
  const importer = await createUser({teamId, role: 'manager'});
  const job = await insertJob({
    teamId,
    userId: importer.id,
    ownerId,
    fileName: 'leads.csv',
    rowCount: 1,
    skippedColumns: [],
    skippedSheets: [],
  });
  return job.id;
}

export const TEAM_MANAGER_REQUESTS = {
  'GET /lead-imports/:id': async ({client, owner}) =>
    client.get(`/lead-imports/${await createTeamImport({owner})}`),
};
