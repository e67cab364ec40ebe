import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {createClient, createUser, pullChanges, useTestServer} from '../../test/index.js';

useTestServer();

const visitor = createClient();
const PRODUCT = {name: 'Aurora 440 W', category: 'Panels'};
const RESOURCE = {title: 'Datasheet', group: 'products', kind: 'pdf'};
const PDF_BYTES = Buffer.from('%PDF-1.4\n1 0 obj\n<<>>\nendobj\n%%EOF\n');
const MP4_BYTES = Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom');

async function createAdminClient() {
  return createClient(await createUser({isAdmin: true}));
}

function drawImage({width = 40, height = 20} = {}) {
  return sharp({create: {width, height, channels: 3, background: 'blue'}}).jpeg();
}

function uploadFile(client, kind, bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'file');
  return client.post(`/admin/uploads/${kind}`, form);
}

async function uploadPath(client, kind, bytes) {
  return (await uploadFile(client, kind, bytes)).body.path;
}

describe('uploads', () => {
  test('an image is scaled down and loses its metadata', async () => {
    const admin = await createAdminClient();
    const image = drawImage({width: 3200, height: 800}).withExif({IFD0: {Artist: 'Ann'}});

    const path = await uploadPath(admin, 'image', await image.toBuffer());

    const {width, height, exif} = await sharp((await admin.get(path)).body).metadata();
    expect([width, height, exif]).toEqual([1600, 400, undefined]);
  });

  test('a video is stored unchanged', async () => {
    const admin = await createAdminClient();

    const path = await uploadPath(admin, 'video', MP4_BYTES);

    expect((await admin.get(path)).body).toEqual(MP4_BYTES);
  });

  test.each([
    ['image', PDF_BYTES, 'Use a JPEG, PNG or WebP image'],
    ['pdf', '<html></html>', 'Use a file in PDF format'],
    ['pdf', '', 'Use a file in PDF format'],
    ['video', PDF_BYTES, 'Use a file in MP4 or MOV format'],
  ])('an upload as %s is judged by its content', async (kind, bytes, message) => {
    const {body} = await uploadFile(await createAdminClient(), kind, bytes);

    expect(body.error.fieldErrors).toEqual({file: message});
  });

  test('a PDF over 30 MB is refused', async () => {
    const bytes = Buffer.concat([PDF_BYTES], 30 * 1024 * 1024 + 1);

    const {status, body} = await uploadFile(await createAdminClient(), 'pdf', bytes);

    expect([status, body.error.message]).toEqual([413, 'Use a file under 30 MB']);
  });
});

describe('products', () => {
  async function createProductWithImage(admin) {
    const imagePath = await uploadPath(admin, 'image', await drawImage().toBuffer());
    const {body} = await admin.post('/admin/products', {...PRODUCT, imagePaths: [imagePath]});
    return {id: body.id, imagePath};
  }

  test('a visitor sees a new product and its image', async () => {
    const {id, imagePath} = await createProductWithImage(await createAdminClient());

    expect((await visitor.get(`/products/${id}`)).body).toMatchObject(PRODUCT);
    expect((await visitor.get(imagePath)).status).toBe(200);
  });

  test('a price reaches members but not visitors', async () => {
    const admin = await createAdminClient();

    const {id} = (await admin.post('/admin/products', {...PRODUCT, price: 28900})).body;

    const {changes} = await pullChanges(createClient(await createUser()));
    expect(changes.productPrices).toContainEqual({id, price: 28900});
    expect((await visitor.get(`/products/${id}`)).body).not.toHaveProperty('price');
  });

  test('a changed price reaches a device that had caught up', async () => {
    const admin = await createAdminClient();
    const {id} = (await admin.post('/admin/products', {...PRODUCT, price: 28900})).body;
    const {cursor} = await pullChanges(admin);

    await admin.patch(`/admin/products/${id}`, {price: 27500});

    const {changes} = await pullChanges(admin, cursor);
    expect(changes.productPrices).toContainEqual({id, price: 27500});
  });

  test('a repeated create makes one product', async () => {
    const admin = await createAdminClient();
    const product = {...PRODUCT, id: randomUUID(), name: 'Repeated'};

    await admin.post('/admin/products', product);
    await admin.post('/admin/products', product);

    const {items} = (await visitor.get('/products')).body;
    expect(items.filter(item => item.name === 'Repeated')).toHaveLength(1);
  });

  test('a change of spec order alone is saved', async () => {
    const admin = await createAdminClient();
    const specs = {Power: '440 W', Weight: '21 kg'};
    const {id} = (await admin.post('/admin/products', {...PRODUCT, specs})).body;

    await admin.patch(`/admin/products/${id}`, {specs: {Weight: '21 kg', Power: '440 W'}});

    const {body} = await visitor.get(`/products/${id}`);
    expect(Object.keys(body.specs)).toEqual(['Weight', 'Power']);
  });

  test('an edit keeps the fields that it omits', async () => {
    const admin = await createAdminClient();
    const {id, imagePath} = await createProductWithImage(admin);

    const {body} = await admin.patch(`/admin/products/${id}`, {name: 'Aurora 450 W'});

    expect(body).toMatchObject({name: 'Aurora 450 W', category: 'Panels', imagePaths: [imagePath]});
  });

  test('deletion withdraws the product and its image', async () => {
    const admin = await createAdminClient();
    const {id, imagePath} = await createProductWithImage(admin);

    await admin.delete(`/admin/products/${id}`);

    expect((await visitor.get(`/products/${id}`)).status).toBe(404);
    expect((await visitor.get(imagePath)).status).toBe(401);
  });

  test('a PDF is refused as an image', async () => {
    const admin = await createAdminClient();
    const imagePaths = [await uploadPath(admin, 'pdf', PDF_BYTES)];

    const {body} = await admin.post('/admin/products', {...PRODUCT, imagePaths});

    expect(Object.keys(body.error.fieldErrors)).toEqual(['imagePaths']);
  });

  test("another user's upload cannot be published", async () => {
    const image = await drawImage().toBuffer();
    const imagePaths = [await uploadPath(await createAdminClient(), 'image', image)];
    const admin = await createAdminClient();

    expect((await admin.post('/admin/products', {...PRODUCT, imagePaths})).status).toBe(400);
  });
});

describe('resources', () => {
  test('a resource is private unless it is marked public', async () => {
    const admin = await createAdminClient();
    const url = await uploadPath(admin, 'pdf', PDF_BYTES);

    await admin.post('/admin/resources', {...RESOURCE, url});

    expect((await visitor.get(url)).status).toBe(401);
    expect((await createClient(await createUser()).get(url)).status).toBe(200);
  });

  test('making a resource private withdraws its file from visitors', async () => {
    const admin = await createAdminClient();
    const url = await uploadPath(admin, 'pdf', PDF_BYTES);
    const {id} = (await admin.post('/admin/resources', {...RESOURCE, url, public: true})).body;
    expect((await visitor.get(url)).status).toBe(200);

    await admin.patch(`/admin/resources/${id}`, {public: false});

    expect((await visitor.get(url)).status).toBe(401);
  });

  test('deleting a resource keeps a file that a product also uses', async () => {
    const admin = await createAdminClient();
    const url = await uploadPath(admin, 'video', MP4_BYTES);
    await admin.post('/admin/products', {...PRODUCT, videoUrls: [url]});
    const {id} = (await admin.post('/admin/resources', {...RESOURCE, kind: 'video', url})).body;

    await admin.delete(`/admin/resources/${id}`);

    expect((await visitor.get(url)).status).toBe(200);
  });

  test('a link must be http(s)', async () => {
    const resource = {...RESOURCE, kind: 'link', url: 'ftp://example.com/guide'};

    const {body} = await (await createAdminClient()).post('/admin/resources', resource);

    expect(Object.keys(body.error.fieldErrors)).toEqual(['url']);
  });
});
