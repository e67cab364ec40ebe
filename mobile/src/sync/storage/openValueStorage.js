const KEY_PREFIX = 'value:';
const CHUNK_COUNT_KEY_PATTERN = /^value:([^#]+)$/;
// 400,000 code points take at most 1.6 MB, below Android's limit of 2 MB per value.
const MAX_CHUNK_LENGTH = 400_000;
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

const getChunkKey = (name, chunkIndex) => `${KEY_PREFIX}${name}#${chunkIndex}`;

function splitIntoChunks(text) {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    const isInsidePair = HIGH_SURROGATE_PATTERN.test(text.charAt(start + MAX_CHUNK_LENGTH - 1));
    const end = start + MAX_CHUNK_LENGTH + (isInsidePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Opens the named JSON values of `database`. A value of any size is written atomically. */
export async function openValueStorage(database) {
  const listKeys = async () =>
    (await database.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
  const texts = await database.getMany(await listKeys());
  const initialValues = {};
  for (const key of Object.keys(texts)) {
    const name = key.match(CHUNK_COUNT_KEY_PATTERN)?.[1];
    if (name) {
      const chunks = Array.from(
        {length: Number(texts[key])},
        (_value, index) => texts[getChunkKey(name, index)],
      );
      initialValues[name] = JSON.parse(chunks.join(''));
    }
  }

  return {
    initialValues,
    saveValue(name, value) {
      const chunks = splitIntoChunks(JSON.stringify(value));
      return database.setMany({
        [`${KEY_PREFIX}${name}`]: String(chunks.length),
        ...Object.fromEntries(chunks.map((chunk, index) => [getChunkKey(name, index), chunk])),
      });
    },
    /** Removes every value except the one called `keptName`. */
    async clearValues(keptName) {
      const keys = await listKeys();
      await database.removeMany(
        keys.filter(key => key.split('#')[0] !== `${KEY_PREFIX}${keptName}`),
      );
    },
  };
}
