import {createFakeKeyValueStorage} from '../../../../dev/fakes/createFakeKeyValueStorage';
import {openValueStorage} from './openValueStorage';

async function saveAndReopen(values) {
  const database = createFakeKeyValueStorage().openDatabase('test');
  const storage = await openValueStorage(database);
  for (const value of values) await storage.saveValue('catalog', value);
  return (await openValueStorage(database)).initialValues.catalog;
}

test('stores a value larger than the 2 MB limit of one key', async () => {
  const text = '☀️🔋'.repeat(300_000);

  expect((await saveAndReopen([text])) === text).toBe(true);
});

test('reads a short value that replaced a long one', async () => {
  expect(await saveAndReopen(['a'.repeat(900_000), 'short'])).toBe('short');
});
