import {beforeEach, expect, test} from 'vitest';
import {createPdfResource, createResource} from '../../test/catalogFactories.js';
import {createClient, createUser, useTestServer} from '../../test/index.js';
import {Resource} from '../models/index.js';

useTestServer();
const visitor = createClient();
const PDF_BYTES = Buffer.from('%PDF-1.7 price book');

beforeEach(() => Resource.destroy({where: {}}));

async function createPublicAndPrivateResources() {
  await createResource({title: 'Brochure', createdAt: '2027-01-01T00:00:00Z'});
  await createResource({title: 'Price book', public: false, createdAt: '2027-01-02T00:00:00Z'});
}

async function listTitles(client, path) {
  const {body} = await client.get(path);
  return body.items.map(resource => resource.title);
}

test.each(['/resources', '/resources?public=true', '/resources?public=false'])(
  'a visitor gets only public resources from %s',
  async path => {
    await createPublicAndPrivateResources();

    expect(await listTitles(visitor, path)).toEqual(['Brochure']);
  },
);

test('a signed-in user also gets private resources', async () => {
  await createPublicAndPrivateResources();
  const client = createClient(await createUser());

  expect(await listTitles(client, '/resources')).toEqual(['Brochure', 'Price book']);
});

test('public=true narrows the list of a signed-in user', async () => {
  await createPublicAndPrivateResources();
  const client = createClient(await createUser());

  expect(await listTitles(client, '/resources?public=true')).toEqual(['Brochure']);
});

test('an invalid token gets 401, so that the app refreshes it', async () => {
  const response = await visitor.get('/resources', {headers: {Authorization: 'Bearer expired'}});

  expect(response.status).toBe(401);
});

test('the file of a private resource is refused without a token', async () => {
  const {url} = await createPdfResource({buffer: PDF_BYTES, public: false});

  expect((await visitor.get(url)).status).toBe(401);
});

test('a signed-in user downloads the file of a private resource', async () => {
  const {url} = await createPdfResource({buffer: PDF_BYTES, public: false});

  const response = await createClient(await createUser()).get(url);

  expect(response.body.toString()).toBe('%PDF-1.7 price book');
});

test('a visitor reads a range of a public file, which caches may keep', async () => {
  const {url} = await createPdfResource({buffer: PDF_BYTES});

  const response = await visitor.get(url, {headers: {Range: 'bytes=0-3'}});

  expect(response.status).toBe(206);
  expect(response.body.toString()).toBe('%PDF');
  expect(response.headers.get('Cache-Control')).toMatch(/^public, max-age=[1-9]/);
});
