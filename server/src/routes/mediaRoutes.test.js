import {describe, expect, test} from 'vitest';
import {
  createClient,
  createDeal,
  createLead,
  createTeam,
  createUser,
  pullChanges,
  useTestServer,
} from '../../test/index.js';
import {createMedia} from '../../test/mediaFactories.js';
import {createBlankImage} from '../../test/recognition/createBlankImage.js';
import {readSampleCard} from '../../test/recognition/readSampleCard.js';

useTestServer();

function postPhoto(user, content) {
  const form = new FormData();
  form.set('file', new Blob([content], {type: 'image/jpeg'}), 'card.jpg');
  return createClient(user).post('/media', form);
}

function listStatuses(path, users) {
  return Promise.all(users.map(async user => (await createClient(user).get(path)).status));
}

describe('POST /media', () => {
  test('stores a photo that its uploader can read back', async () => {
    const rep = await createUser();
    const photo = await readSampleCard('tom-whelan.jpg');

    const {status, body} = await postPhoto(rep, photo);

    expect(status).toBe(201);
    expect((await createClient(rep).get(body.path)).body.equals(photo)).toBe(true);
  });

  test('names the file after its content, not its declared type', async () => {
    const {body} = await postPhoto(await createUser(), await createBlankImage({format: 'png'}));

    expect(body.path).toMatch(/^\/media\/[0-9a-f-]{36}\.png$/);
  });

  test('needs a token', async () => {
    expect((await postPhoto(undefined, await createBlankImage())).status).toBe(401);
  });

  test.each([
    ['a non-image', () => '<svg></svg>', 400, 'Use a JPEG, PNG or WebP image'],
    [
      'a truncated JPEG',
      async () => (await readSampleCard('tom-whelan.jpg')).subarray(0, 20_000),
      400,
      'This image is damaged or incomplete – try another',
    ],
    ['an oversized file', () => Buffer.alloc(1_100_000), 413, 'Use a file under 1 MB'],
    [
      'too many pixels',
      () => createBlankImage({width: 3000, height: 2000}),
      400,
      'Use an image of at most 4 megapixels',
    ],
  ])('refuses %s', async (_name, createContent, expectedStatus, expectedMessage) => {
    const {status, body} = await postPhoto(await createUser(), await createContent());

    expect([status, body.error.message]).toEqual([expectedStatus, expectedMessage]);
  });
});

describe('GET /media/:name', () => {
  test('serves a public file to a visitor, cacheable', async () => {
    const attachment = {access: 'public'};
    const path = await createMedia({attachment, contentType: 'application/pdf'});

    const {headers} = await createClient().get(path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'cache-control': 'public, max-age=86400, immutable',
      'x-content-type-options': 'nosniff',
    });
  });

  test('ignores an invalid token for a public file', async () => {
    const path = await createMedia({attachment: {access: 'public'}});

    const response = await createClient().get(path, {headers: {Authorization: 'Bearer expired'}});

    expect(response.status).toBe(200);
  });

  test('serves a members’ file only with a token', async () => {
    const path = await createMedia({attachment: {access: 'members'}});

    expect(await listStatuses(path, [await createUser(), undefined])).toEqual([200, 401]);
  });

  test('forbids caching a file that is not public', async () => {
    const path = await createMedia({attachment: {access: 'members'}});

    const {headers} = await createClient(await createUser()).get(path);

    expect(headers.get('Cache-Control')).toBe('private, no-store');
  });

  test('serves a lead’s file only to its owner and their manager', async () => {
    const {manager, rep, otherRep} = await createTeam();
    const lead = await createLead({owner: rep});
    const path = await createMedia({attachment: {access: 'lead', leadId: lead.id}});
    const users = [rep, manager, otherRep, await createUser({role: 'manager'}), undefined];

    expect(await listStatuses(path, users)).toEqual([200, 200, 404, 404, 401]);
  });

  test('serves a deal’s file only to those who see the deal', async () => {
    const {rep, otherRep} = await createTeam();
    const deal = await createDeal({owner: rep});
    const path = await createMedia({attachment: {access: 'deal', dealId: deal.id}});

    expect(await listStatuses(path, [rep, otherRep])).toEqual([200, 404]);
  });

  test('moves access from the uploader to the new owner of a reassigned lead', async () => {
    const {manager, rep, otherRep} = await createTeam();
    const {id, updatedAt} = await createLead({owner: rep});
    const path = await createMedia({uploader: rep, attachment: {access: 'lead', leadId: id}});

    await createClient(manager).patch(`/leads/${id}`, {ownerId: otherRep.id, updatedAt});

    expect(await listStatuses(path, [rep, otherRep])).toEqual([404, 200]);
  });

  test('serves an unattached file only to its uploader', async () => {
    const {manager, rep} = await createTeam();
    const path = await createMedia({uploader: rep});

    expect(await listStatuses(path, [rep, manager])).toEqual([200, 404]);
  });

  test('serves a byte range', async () => {
    const path = await createMedia({attachment: {access: 'public'}, contentType: 'video/mp4'});

    const {status, body} = await createClient().get(path, {headers: {Range: 'bytes=2-4'}});

    expect([status, body.toString()]).toEqual([206, '234']);
  });

  test('answers 416 to a range past the end', async () => {
    const path = await createMedia({attachment: {access: 'public'}});

    const {status, body} = await createClient().get(path, {headers: {Range: 'bytes=50-'}});

    expect([status, body.error.code]).toEqual([416, 'invalid_range']);
  });

  test.each(['00000000-0000-4000-8000-000000000000.jpg', '..%2Fphoto.jpg', '%00'])(
    'answers 404 to the name %s',
    async name => {
      expect((await createClient().get(`/media/${name}`)).status).toBe(404);
    },
  );
});

describe('PUT /leads/:id/card-image', () => {
  async function createLeadAndUpload() {
    const team = await createTeam();
    const lead = await createLead({owner: team.rep});
    const path = await createMedia({uploader: team.rep});
    const url = `/leads/${lead.id}/card-image`;
    return {...team, lead, path, url, client: createClient(team.rep)};
  }

  test('sets the path and keeps updatedAt', async () => {
    const {client, lead, path, url} = await createLeadAndUpload();

    const {body} = await client.put(url, {path});

    expect(body).toEqual({
      record: {...lead, cardImagePath: path},
      previousUpdatedAt: lead.updatedAt,
      relatedRecords: [],
    });
  });

  test('does not make an earlier edit conflict', async () => {
    const {client, lead, path, url} = await createLeadAndUpload();
    await client.put(url, {path});

    const edit = {company: 'Park Farms', updatedAt: lead.updatedAt};

    expect((await client.patch(`/leads/${lead.id}`, edit)).status).toBe(200);
  });

  test('reaches other devices through sync', async () => {
    const {client, manager, path, url} = await createLeadAndUpload();
    const {cursor} = await pullChanges(createClient(manager));

    await client.put(url, {path});

    const {changes} = await pullChanges(createClient(manager), cursor);
    expect(changes.leads).toMatchObject([{cardImagePath: path}]);
  });

  test('can be repeated', async () => {
    const {client, manager, path, url} = await createLeadAndUpload();
    await client.put(url, {path});

    const {status} = await client.put(url, {path});

    expect([status, ...(await listStatuses(path, [manager]))]).toEqual([200, 200]);
  });

  test('detaches the photo that it replaces', async () => {
    const {client, manager, rep, path, url} = await createLeadAndUpload();
    await client.put(url, {path});

    await client.put(url, {path: await createMedia({uploader: rep})});

    expect(await listStatuses(path, [manager])).toEqual([404]);
  });

  test('refuses someone else’s upload', async () => {
    const {client, otherRep, url} = await createLeadAndUpload();

    const {body} = await client.put(url, {path: await createMedia({uploader: otherRep})});

    expect(body.error.fieldErrors).toEqual({path: 'This file is not available – upload it again'});
  });

  test('refuses the photo of another lead', async () => {
    const {client, rep, path, url} = await createLeadAndUpload();
    const otherLead = await createLead({owner: rep});
    await client.put(url, {path});

    expect((await client.put(`/leads/${otherLead.id}/card-image`, {path})).status).toBe(400);
  });

  test.each([undefined, 7, 'https://example.com/card.jpg'])('refuses the path %s', async path => {
    const {client, url} = await createLeadAndUpload();

    expect((await client.put(url, {path})).status).toBe(400);
  });

  test('answers 404 for a lead that the caller cannot see', async () => {
    const {otherRep, url} = await createLeadAndUpload();
    const path = await createMedia({uploader: otherRep});

    expect((await createClient(otherRep).put(url, {path})).status).toBe(404);
  });
});
