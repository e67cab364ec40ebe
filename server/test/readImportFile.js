import {readLeadFile} from '../src/services/import/readLeadFile.js';
import {decodeBatch} from '../src/services/import/rowBatches.js';

/** Resolves with the summary and the row results of `content`, read in Sydney by default. */
export async function readImportFile(content, options) {
  const {batches, ...summary} = await readLeadFile(Buffer.from(content), {
    region: 'AU',
    timeZone: 'Australia/Sydney',
    ...options,
  });
  return {...summary, rows: batches.flatMap(decodeBatch)};
}
