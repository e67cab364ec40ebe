import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {
  createClient,
  createDeal,
  createLead,
  createTeam,
  createUser,
  useTestServer,
} from '../../test/index.js';

useTestServer();

const NEW_DEAL = {title: '10 kW system', value: 820030, expectedCloseAt: '2027-03-15'};

async function createOwnDeal(values) {
  const owner = await createUser();
  return {owner, client: createClient(owner), deal: await createDeal({owner, ...values})};
}

function patchDeal(client, deal, fields) {
  return client.patch(`/deals/${deal.id}`, {updatedAt: deal.updatedAt, ...fields});
}

describe('creating a deal', () => {
  test("converts a lead to a prospect of the lead's owner", async () => {
    const {manager, rep} = await createTeam();
    const lead = await createLead({owner: rep});

    const {body} = await createClient(manager).post(`/leads/${lead.id}/convert`, NEW_DEAL);

    expect(body).toMatchObject({
      record: {...NEW_DEAL, ownerId: rep.id, stage: 'prospect', probability: 10, currency: 'AUD'},
      previousUpdatedAt: null,
      relatedRecords: [
        {type: 'leads', record: {status: 'converted'}, previousUpdatedAt: lead.updatedAt},
      ],
    });
  });

  test('makes one deal of a repeated conversion', async () => {
    const owner = await createUser();
    const lead = await createLead({owner});
    const client = createClient(owner);
    const fields = {...NEW_DEAL, id: randomUUID()};
    await client.post(`/leads/${lead.id}/convert`, fields);

    const {body} = await client.post(`/leads/${lead.id}/convert`, fields);

    expect((await client.get('/deals')).body.items).toEqual([body.record]);
  });

  test('leaves the lead unchanged on POST /deals', async () => {
    const owner = await createUser();
    const {id: leadId} = await createLead({owner});

    const {body} = await createClient(owner).post('/deals', {...NEW_DEAL, leadId});

    expect(body).toMatchObject({record: {leadId}, relatedRecords: []});
  });
});

describe('PATCH /deals/:id', () => {
  test("writes a stage change with the device's id and time", async () => {
    const {owner, client, deal} = await createOwnDeal({stage: 'proposal'});
    const [stageChangeId, changedAt] = [randomUUID(), '2020-05-01T02:00:00.000Z'];

    const {body} = await patchDeal(client, deal, {stage: 'won', stageChangeId, changedAt});

    expect(body.record).toMatchObject({stage: 'won', probability: 100, closedAt: changedAt});
    expect((await client.get(`/stage-changes?dealId=${deal.id}`)).body.items).toMatchObject([
      {id: stageChangeId, from: 'proposal', to: 'won', byUserId: owner.id, at: changedAt},
    ]);
  });

  test('replaces a future changedAt with the server time', async () => {
    const {client, deal} = await createOwnDeal();

    const {body} = await patchDeal(client, deal, {stage: 'won', changedAt: '2999-01-01T00:00Z'});

    expect(Date.parse(body.record.closedAt)).toBeLessThanOrEqual(Date.now());
  });

  test('writes no stage change when the stage stays', async () => {
    const {client, deal} = await createOwnDeal();

    const {body} = await patchDeal(client, deal, {stage: 'prospect', probability: 35});

    expect(body).toMatchObject({record: {probability: 35}, relatedRecords: []});
  });

  test.each([
    ['lostReason', {stage: 'lost'}],
    ['probability', {stage: 'won', probability: 90}],
    ['value', {value: -1}],
  ])('names %s when it refuses %j', async (fieldName, fields) => {
    const {client, deal} = await createOwnDeal();

    const {body} = await patchDeal(client, deal, fields);

    expect(Object.keys(body.error.fieldErrors)).toEqual([fieldName]);
  });

  test('converts the lead when its deal is lost', async () => {
    const {client, deal} = await createOwnDeal();

    await patchDeal(client, deal, {stage: 'lost', lostReason: 'Price'});

    expect((await client.get(`/leads/${deal.leadId}`)).body.status).toBe('converted');
  });

  test('clears closedAt and lostReason on reopening', async () => {
    const {client, deal} = await createOwnDeal({stage: 'lost'});

    const {body} = await patchDeal(client, deal, {stage: 'negotiation'});

    expect(body.record).toMatchObject({probability: 75, closedAt: null, lostReason: null});
  });

  test("omits another user's lead from relatedRecords", async () => {
    const {rep, otherRep} = await createTeam();
    const deal = await createDeal({lead: await createLead({owner: otherRep}), owner: rep});

    const {body} = await patchDeal(createClient(rep), deal, {stage: 'won'});

    expect(body.relatedRecords.map(change => change.type)).toEqual(['stageChanges']);
  });

  test('rolls back the move when stageChangeId is in use', async () => {
    const {client, deal} = await createOwnDeal();
    const stageChangeId = randomUUID();
    const {body} = await patchDeal(client, deal, {stage: 'proposal', stageChangeId});

    const response = await patchDeal(client, body.record, {stage: 'won', stageChangeId});

    expect(response.status).toBe(400);
    expect((await client.get(`/deals/${deal.id}`)).body.stage).toBe('proposal');
  });

  test('returns 409 for a stale updatedAt', async () => {
    const {client, deal} = await createOwnDeal();
    await patchDeal(client, deal, {title: 'Battery'});

    const response = await patchDeal(client, deal, {value: 1});

    expect(response).toMatchObject({status: 409, body: {currentRecord: {title: 'Battery'}}});
  });
});
