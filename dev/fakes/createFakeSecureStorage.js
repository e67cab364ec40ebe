import {createFailureSwitch} from './storage/createFailureSwitch.js';
import {openMemoryDatabase} from './storage/openMemoryDatabase.js';

/** Controls: `setReadsFailing(isFailing)` and `setWritesFailing(isFailing)`. */
export function createFakeSecureStorage({openBackingDatabase = openMemoryDatabase} = {}) {
  const {controls, assertReadable, assertWritable} = createFailureSwitch('secureStorage');
  const database = openBackingDatabase('secure-storage');

  return {
    async getItem(key) {
      assertReadable();
      const values = await database.getMany([key]);
      return values[key];
    },
    async setItem(key, value) {
      assertWritable();
      await database.setMany({[key]: value});
    },
    async removeItem(key) {
      assertWritable();
      await database.removeMany([key]);
    },
    ...controls,
  };
}
