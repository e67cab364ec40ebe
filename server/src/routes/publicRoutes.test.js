import {expect, test} from 'vitest';
import {createClient, createProduct, useTestServer} from '../../test/index.js';

useTestServer();
const visitor = createClient();

test('GET /health reports a reachable database', async () => {
  expect(await visitor.get('/health')).toMatchObject({status: 200, body: {status: 'ok'}});
});

test('GET /organization returns only the public fields', async () => {
  expect((await visitor.get('/organization')).body).toEqual({
    name: 'Sunward',
    region: 'AU',
    timeZone: 'Australia/Sydney',
    currency: 'AUD',
    storeUrl: null,
    supportContact: null,
    privacyUrl: null,
  });
});

test('products keep the stored order of their specs', async () => {
  const {id} = await createProduct({specs: {Warranty: '25 years', Power: '440 W', Cell: 'N-type'}});

  const product = (await visitor.get(`/products/${id}`)).body;
  const {items} = (await visitor.get('/products')).body;

  expect(Object.keys(product.specs)).toEqual(['Warranty', 'Power', 'Cell']);
  expect(JSON.stringify(items)).toContain(JSON.stringify(product));
});
