/** Returns an empty database of strings that lasts as long as the returned object. */
export function openMemoryDatabase() {
  const values = new Map();

  return {
    async getMany(keys) {
      return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
    },
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
    async getAllKeys() {
      return [...values.keys()];
    },
  };
}
