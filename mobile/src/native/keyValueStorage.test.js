import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {keyValueStorage} from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));

const createKeys = count => Array.from({length: count}, (_value, index) => `key${index}`);
const getBatchSizes = method => method.mock.calls.map(([keys]) => keys.length);

function openDatabase(storedValues = {}) {
  const nativeDatabase = {
    getMany: jest.fn(async () => storedValues),
    setMany: jest.fn(),
    removeMany: jest.fn(),
  };
  createAsyncStorage.mockReturnValue(nativeDatabase);
  return {nativeDatabase, database: keyValueStorage.openDatabase('user-1')};
}

test('opens the native database of the given name', () => {
  openDatabase();

  expect(createAsyncStorage).toHaveBeenLastCalledWith('user-1');
});

test('returns null for a missing key', async () => {
  const {database} = openDatabase({cursor: '7'});

  expect(await database.getMany(['cursor', 'outbox'])).toEqual({cursor: '7', outbox: null});
});

test.each(['getMany', 'removeMany'])('%s passes at most 500 keys per query', async method => {
  const {database, nativeDatabase} = openDatabase();

  await database[method](createKeys(1200));

  expect(getBatchSizes(nativeDatabase[method])).toEqual([500, 500, 200]);
});

test('writes any number of entries in one transaction', async () => {
  const {database, nativeDatabase} = openDatabase();
  const entries = Object.fromEntries(createKeys(1200).map(key => [key, 'value']));

  await database.setMany(entries);

  expect(nativeDatabase.setMany.mock.calls).toEqual([[entries]]);
});
