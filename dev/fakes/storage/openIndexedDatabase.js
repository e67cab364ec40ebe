const STORE_NAME = 'values';

function openConnection(name) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Returns a database of strings that survives a page reload. Browser only. */
export function openIndexedDatabase(name) {
  const connection = openConnection(name);

  /** Resolves with the results of the requests once their transaction has committed. */
  async function runTransaction(mode, createRequests) {
    const transaction = (await connection).transaction(STORE_NAME, mode);
    const requests = createRequests(transaction.objectStore(STORE_NAME));
    await new Promise((resolve, reject) => {
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error);
    });
    return requests.map(request => request.result);
  }

  return {
    async getMany(keys) {
      const values = await runTransaction('readonly', store => keys.map(key => store.get(key)));
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    async setMany(entries) {
      await runTransaction('readwrite', store =>
        Object.entries(entries).map(([key, value]) => store.put(value, key)),
      );
    },
    async removeMany(keys) {
      await runTransaction('readwrite', store => keys.map(key => store.delete(key)));
    },
    async getAllKeys() {
      const [keys] = await runTransaction('readonly', store => [store.getAllKeys()]);
      return keys;
    },
  };
}
