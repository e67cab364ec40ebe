import {describe, expect, test} from 'vitest';
import {
  createClient,
  createProduct,
  createUser,
  pullChanges,
  useTestServer,
} from '../../test/index.js';
import {setProductPrice} from '../../test/setProductPrice.js';

useTestServer();

const SYDNEY = {name: 'Sydney', dailyYieldKwhPerKw: 3.9, rebatePerKw: 20000};
const SETTINGS = {
  regions: [SYDNEY],
  importTariff: 34.5,
  exportTariff: 5,
  pricePerKw: 110000,
  taxPercent: 10,
};

async function putSettings(values, userValues = {isAdmin: true}) {
  const client = createClient(await createUser(userValues));
  const {version} = (await client.get('/solar-settings')).body;
  return client.put('/solar-settings', {...SETTINGS, version, ...values});
}

describe('solar settings', () => {
  test('shows a visitor what an administrator saved', async () => {
    await putSettings({});

    const {body} = await createClient().get('/solar-settings');

    expect(body).toEqual({...SETTINGS, version: expect.any(Number)});
  });

  test('refuses a manager who is not an administrator', async () => {
    expect((await putSettings({}, {role: 'manager'})).status).toBe(403);
  });

  test('returns 409 with the current settings for an outdated version', async () => {
    await putSettings({taxPercent: 15});

    const {status, body} = await putSettings({version: 0});

    expect([status, body.currentRecord.taxPercent]).toEqual([409, 15]);
  });

  test.each([
    [[SYDNEY, {...SYDNEY, name: 'sydney'}], {regions: 'Give each region its own name'}],
    [
      [{...SYDNEY, dailyYieldKwhPerKw: 39}],
      {'regions[0].dailyYieldKwhPerKw': 'Enter a number from 0.1 to 12'},
    ],
    [[{...SYDNEY, name: {toString: 1}}], {'regions[0].name': 'Enter text'}],
    ['Sydney', {regions: 'Send a list of regions'}],
  ])('refuses the regions %j', async (regions, fieldErrors) => {
    expect((await putSettings({regions})).body.error.fieldErrors).toEqual(fieldErrors);
  });
});

describe('product prices', () => {
  async function createSyncedClient() {
    const client = createClient(await createUser());
    return {client, cursor: (await pullChanges(client)).cursor};
  }

  test('reach a device that had already caught up', async () => {
    const {client, cursor} = await createSyncedClient();
    const {id} = await createProduct();

    await setProductPrice(id, 18500);

    const {changes} = await pullChanges(client, cursor);
    expect(changes.productPrices).toContainEqual({id, price: 18500});
  });

  test('reach a team that was created later', async () => {
    const {id} = await createProduct();
    await setProductPrice(id, 18500);

    const {changes} = await pullChanges(createClient(await createUser()));

    expect(changes.productPrices).toContainEqual({id, price: 18500});
  });

  test('arrive as null once cleared', async () => {
    const {id} = await createProduct();
    await setProductPrice(id, 18500);
    const {client, cursor} = await createSyncedClient();

    await setProductPrice(id, null);

    const {changes} = await pullChanges(client, cursor);
    expect(changes.productPrices).toContainEqual({id, price: null});
  });

  test('are not sent again with other changes', async () => {
    await setProductPrice((await createProduct()).id, 18500);
    const {client, cursor} = await createSyncedClient();
    await client.post('/leads', {firstName: 'Ann', email: 'ann@example.com'});

    const {changes} = await pullChanges(client, cursor);

    expect([changes.leads.length, changes.productPrices.length]).toEqual([1, 0]);
  });

  test('appear on no public route', async () => {
    const {id} = await createProduct();
    await setProductPrice(id, 98765432);

    for (const path of ['/products', `/products/${id}`, '/solar-settings']) {
      expect(JSON.stringify((await createClient().get(path)).body)).not.toContain('98765432');
    }
  });
});
