import {createFailureSwitch} from './storage/createFailureSwitch.js';
import {openMemoryDatabase} from './storage/openMemoryDatabase.js';

// Android cannot read an AsyncStorage value above this size.
const MAXIMUM_VALUE_BYTES = 2 * 1024 * 1024;

function assertStorable(key, value) {
  if (typeof value !== 'string') {
    throw new TypeError(`value of "${key}" must be a string, received ${typeof value}`);
  }
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAXIMUM_VALUE_BYTES) {
    throw new RangeError(
      `value of "${key}" must be at most ${MAXIMUM_VALUE_BYTES} bytes, received ${byteCount}`,
    );
  }
}

/** Controls: `setReadsFailing(isFailing)` and `setWritesFailing(isFailing)`. */
export function createFakeKeyValueStorage({openBackingDatabase = openMemoryDatabase} = {}) {
  const {controls, assertReadable, assertWritable} = createFailureSwitch('keyValueStorage');
  const databasesByName = new Map();

  function openDatabase(name) {
    if (!databasesByName.has(name)) databasesByName.set(name, openBackingDatabase(name));
    const database = databasesByName.get(name);

    return {
      async getMany(keys) {
        assertReadable();
        return database.getMany(keys);
      },
      async setMany(entries) {
        assertWritable();
        Object.entries(entries).forEach(([key, value]) => assertStorable(key, value));
        await database.setMany(entries);
      },
      async removeMany(keys) {
        assertWritable();
        await database.removeMany(keys);
      },
      async getAllKeys() {
        assertReadable();
        return database.getAllKeys();
      },
    };
  }

  return {openDatabase, ...controls};
}
