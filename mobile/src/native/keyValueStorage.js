import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// Each key is one SQL variable, and SQLite before 3.32 (Android 11) accepts at most 999.
const MAX_KEYS_PER_QUERY = 500;

function splitIntoBatches(keys) {
  const batches = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_QUERY) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_QUERY));
  }
  return batches;
}

export const keyValueStorage = {
  openDatabase(name) {
    const database = createAsyncStorage(name);

    return {
      async getMany(keys) {
        const results = await Promise.all(
          splitIntoBatches(keys).map(batch => database.getMany(batch)),
        );
        const values = Object.assign({}, ...results);
        return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
      },
      setMany: entries => database.setMany(entries),
      async removeMany(keys) {
        await Promise.all(splitIntoBatches(keys).map(batch => database.removeMany(batch)));
      },
      getAllKeys: () => database.getAllKeys(),
    };
  },
};
