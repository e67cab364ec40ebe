import {expect, test} from 'vitest';
import {createClient, createUser, useTestServer} from '../../test/index.js';
import {createBlankImage} from '../../test/recognition/createBlankImage.js';
import {readSampleCard} from '../../test/recognition/readSampleCard.js';
import {updateOrganization} from '../services/organizationService.js';

useTestServer();

function createForm(content, {fieldName = 'file', region = 'AU'} = {}) {
  const form = new FormData();
  form.set('region', region);
  form.set(fieldName, new Blob([content], {type: 'image/jpeg'}), 'card.jpg');
  return form;
}

async function postScan(body, options) {
  return createClient(await createUser()).post('/scan', body, options);
}

test('returns the fields of a card', async () => {
  const response = await postScan(createForm(await readSampleCard('tom-whelan.jpg')));

  expect(response.status).toBe(200);
  expect(response.body).toMatchObject({
    name: 'Tom Whelan',
    company: 'Whelan Dairy',
    phone: '+61491570156',
    email: 'tom@example.com',
    rawText: expect.stringContaining('Ridge Road'),
  });
});

test.each(['US', '419', ''])("uses the organisation's region when region is '%s'", async region => {
  await updateOrganization({region: 'AU'});

  const response = await postScan(createForm(await readSampleCard('tom-whelan.jpg'), {region}));

  expect(response.body.phone).toBe('+61491570156');
});

test('returns an empty result for a blank photo', async () => {
  const response = await postScan(createForm(await createBlankImage()));

  expect(response.body).toEqual({
    name: null,
    company: null,
    phone: null,
    email: null,
    confidence: {name: 0, company: 0, phone: 0, email: 0},
    rawText: '',
  });
});

test('returns 401 to a visitor', async () => {
  const response = await createClient().post('/scan', createForm(await createBlankImage()));

  expect(response.status).toBe(401);
});

test('returns 400 for text that claims to be a JPEG', async () => {
  const response = await postScan(createForm('name,phone'));

  expect(response.status).toBe(400);
  expect(response.body.error.message).toBe('Use a JPEG, PNG or WebP image');
});

test('returns 400 for a truncated JPEG', async () => {
  const photo = await readSampleCard('tom-whelan.jpg');

  const response = await postScan(createForm(photo.subarray(0, 30_000)));

  expect(response.status).toBe(400);
  expect(response.body.error.message).toBe('This image is damaged or incomplete – try another');
});

test('returns 413 for a file over 5 MB', async () => {
  const response = await postScan(createForm(Buffer.alloc(6 * 1024 * 1024)));

  expect(response.status).toBe(413);
  expect(response.body.error.message).toBe('Use a file under 5 MB');
});

test.each([
  ['a JSON body', {region: 'AU'}, {}],
  ['a file in another field', createForm('text', {fieldName: 'photo'}), {}],
  ['an unterminated form', '--edge\r\n', {'Content-Type': 'multipart/form-data; boundary=edge'}],
])('returns 400 for %s', async (_description, body, headers) => {
  const response = await postScan(body, {headers});

  expect(response.status).toBe(400);
  expect(response.body.error.message).toBe('Send one file as the multipart field "file"');
});

test('returns 400 for a region that is not a code', async () => {
  const response = await postScan(createForm(await createBlankImage(), {region: 'Australia'}));

  expect(response.body.error.fieldErrors).toEqual({region: 'Use at most 3 characters'});
});

test('returns 429 for the 121st scan of a user in a minute', async () => {
  const client = createClient(await createUser());
  const postText = () => client.post('/scan', createForm('text'));

  const responses = await Promise.all(Array.from({length: 121}, postText));

  expect(responses.filter(response => response.status === 429)).toHaveLength(1);
});
