import {describe, expect, test} from 'vitest';
import {createClient, createDeal, createLead, createUser, useTestServer} from '../../test/index.js';

useTestServer();

const NEW_DEAL = {title: 'Battery', value: 1};

const REQUESTS = {
  'GET /leads/:id': (client, {lead}) => client.get(`/leads/${lead.id}`),
  'PATCH /leads/:id': (client, {lead}) => client.patch(`/leads/${lead.id}`, lead),
  'DELETE /leads/:id': (client, {lead}) => client.delete(`/leads/${lead.id}`),
  'POST /leads/:id/restore': (client, {lead}) => client.post(`/leads/${lead.id}/restore`),
  'POST /leads/:id/convert': (client, {lead}) => client.post(`/leads/${lead.id}/convert`, NEW_DEAL),
  'POST /deals': (client, {lead}) => client.post('/deals', {...NEW_DEAL, leadId: lead.id}),
  'GET /deals/:id': (client, {deal}) => client.get(`/deals/${deal.id}`),
  'PATCH /deals/:id': (client, {deal}) => client.patch(`/deals/${deal.id}`, deal),
  'POST /activities': (client, {deal}) =>
    client.post('/activities', {parentType: 'deal', parentId: deal.id, type: 'call'}),
};

const CALLERS = [
  ['a visitor', [401], () => undefined],
  ['the owner', [200, 201], owner => owner],
  ["the team's manager", [200, 201], ({teamId}) => createUser({teamId, role: 'manager'})],
  ['another rep, an administrator', [404], ({teamId}) => createUser({teamId, isAdmin: true})],
  ['a partner', [404], ({teamId}) => createUser({teamId, role: 'partner'})],
  ["another team's manager", [404], () => createUser({role: 'manager'})],
];

describe.each(CALLERS)('%s receives %j', (_callerName, expectedStatuses, createCaller) => {
  test.each(Object.keys(REQUESTS))('from %s', async requestName => {
    const owner = await createUser();
    const lead = await createLead({owner});
    const records = {lead, deal: await createDeal({lead})};

    const response = await REQUESTS[requestName](createClient(await createCaller(owner)), records);

    expect(response.status).toBeOneOf(expectedStatuses);
  });
});
