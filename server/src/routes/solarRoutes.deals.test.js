import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {
  createClient,
  createDeal,
  createTeam,
  pullChanges,
  useTestServer,
} from '../../test/index.js';
import {createProposal, createSitePhoto, uploadPhoto} from '../../test/solarFactories.js';

useTestServer();

const LINE = {description: 'Halo 440', quantity: 15, unitPrice: 18500};

async function createOwnDeal() {
  const team = await createTeam();
  return {...team, client: createClient(team.rep), deal: await createDeal({owner: team.rep})};
}

const patchSurvey = (client, deal, fields) =>
  client.patch(`/deals/${deal.id}/site-survey`, {updatedAt: null, ...fields});
const patchProposal = (client, deal, fields) =>
  client.patch(`/deals/${deal.id}/proposal`, {updatedAt: null, ...fields});

describe('site surveys', () => {
  test("belong to the deal's owner when a manager starts one", async () => {
    const {manager, rep, deal} = await createOwnDeal();

    const {body} = await patchSurvey(createClient(manager), deal, {roofType: 'tile'});

    expect(body.record).toMatchObject({id: deal.id, ownerId: rep.id, roofType: 'tile'});
  });

  test('keep the fields that an update omits', async () => {
    const {client, deal} = await createOwnDeal();
    const {updatedAt} = (await patchSurvey(client, deal, {roofType: 'tile'})).body.record;

    const {body} = await patchSurvey(client, deal, {updatedAt, phaseCount: 3});

    expect(body.record).toMatchObject({roofType: 'tile', phaseCount: 3});
  });

  test('return 409 with the first survey to a second device that starts one', async () => {
    const {client, manager, deal} = await createOwnDeal();
    await patchSurvey(client, deal, {roofType: 'tile'});

    const {status, body} = await patchSurvey(createClient(manager), deal, {roofType: 'metal'});

    expect([status, body.currentRecord.roofType]).toEqual([409, 'tile']);
  });

  test('refuse an unknown answer', async () => {
    const {client, deal} = await createOwnDeal();

    const {body} = await patchSurvey(client, deal, {phaseCount: 4});

    expect(body.error.fieldErrors).toEqual({phaseCount: 'Choose one of: 1, 2, 3'});
  });
});

describe('site photos', () => {
  test('are created once when the request is repeated', async () => {
    const {client, rep, deal} = await createOwnDeal();
    const photo = {id: randomUUID(), label: 'roof', path: await uploadPhoto(rep)};

    await client.post(`/deals/${deal.id}/site-photos`, photo);
    await client.post(`/deals/${deal.id}/site-photos`, photo);

    expect((await pullChanges(client)).changes.sitePhotos).toMatchObject([photo]);
  });

  test("refuse someone else's upload", async () => {
    const {client, otherRep, deal} = await createOwnDeal();
    const photo = {label: 'roof', path: await uploadPhoto(otherRep)};

    expect((await client.post(`/deals/${deal.id}/site-photos`, photo)).status).toBe(400);
  });

  test('stop at 60 for a deal', async () => {
    const {client, rep, deal} = await createOwnDeal();
    for (let count = 0; count < 60; count += 1) await createSitePhoto({user: rep, deal});
    const photo = {label: 'roof', path: await uploadPhoto(rep)};

    const {body} = await client.post(`/deals/${deal.id}/site-photos`, photo);

    expect(body.error.fieldErrors).toEqual({path: 'A survey holds at most 60 photos'});
  });

  test('leave other devices when deleted', async () => {
    const {client, rep, manager, deal} = await createOwnDeal();
    const {id} = await createSitePhoto({user: rep, deal});
    const {cursor} = await pullChanges(createClient(manager));

    await client.delete(`/site-photos/${id}`);

    const {removals} = await pullChanges(createClient(manager), cursor);
    expect(removals).toEqual([{type: 'sitePhotos', id}]);
  });

  test('cannot be fetched by another rep', async () => {
    const {rep, otherRep, deal} = await createOwnDeal();
    const {path} = await createSitePhoto({user: rep, deal});

    expect((await createClient(otherRep).get(path)).status).toBe(404);
  });
});

describe('proposals', () => {
  test('keep their lines when an update omits them', async () => {
    const {client, deal} = await createOwnDeal();
    const {updatedAt} = (await patchProposal(client, deal, {lines: [LINE]})).body.record;

    const {body} = await patchProposal(client, deal, {updatedAt, discount: 500});

    expect(body.record).toMatchObject({lines: [LINE], discount: 500, estimate: null});
  });

  test.each([
    [{lines: [LINE], discount: 277501}, {discount: 'This is more than the subtotal'}],
    [
      {lines: [{...LINE, quantity: 0}]},
      {'lines[0].quantity': 'Enter a whole number from 1 to 9999'},
    ],
    [{lines: [{...LINE, unitPrice: 1e12}]}, {lines: 'The total is too large'}],
    [{lines: Array(101).fill(LINE)}, {lines: 'A proposal holds at most 100 items'}],
    [{lines: ['Panel']}, {'lines[0]': 'Send a line as an object'}],
    [{estimate: 5}, {estimate: 'Send an estimate as an object'}],
  ])('refuse invalid input %#', async (fields, fieldErrors) => {
    const {client, deal} = await createOwnDeal();

    expect((await patchProposal(client, deal, fields)).body.error.fieldErrors).toEqual(fieldErrors);
  });

  test('have no PDF without a line', async () => {
    const {client, rep, deal} = await createOwnDeal();
    await createProposal({user: rep, deal, lines: []});

    expect((await client.get(`/deals/${deal.id}/proposal/pdf`)).status).toBe(400);
  });
});

test('a survey, its photos and a proposal follow their deal to a new owner', async () => {
  const {client, rep, otherRep, manager, deal} = await createOwnDeal();
  await patchSurvey(client, deal, {roofType: 'tile'});
  await createSitePhoto({user: rep, deal});
  await createProposal({user: rep, deal});
  const {cursor} = await pullChanges(client);

  await createClient(manager).patch(`/deals/${deal.id}`, {
    updatedAt: deal.updatedAt,
    ownerId: otherRep.id,
  });

  const {changes} = await pullChanges(createClient(otherRep));
  const removedTypes = (await pullChanges(client, cursor)).removals.map(({type}) => type);
  for (const type of ['siteSurveys', 'sitePhotos', 'proposals']) {
    expect(changes[type]).toHaveLength(1);
    expect(removedTypes).toContain(type);
  }
});
