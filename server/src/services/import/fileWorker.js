// The entry point of the child process that reads one uploaded file.
import {readFile} from 'node:fs/promises';
import workerpool from 'workerpool';
import {previewLeadFile, readLeadFile} from './readLeadFile.js';

// A batch holds the team's lock, so it is small enough that other writes hardly wait.
const BATCH_ROW_COUNT = 250;

async function previewFile(filePath, options) {
  return previewLeadFile(await readFile(filePath), options);
}

/** Each batch is a JSON string, so the server process parses one at a time. */
async function readBatches(filePath, options) {
  const {rows, ...summary} = await readLeadFile(await readFile(filePath), options);
  const batches = [];
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    batches.push(JSON.stringify(rows.slice(start, start + BATCH_ROW_COUNT)));
  }
  return {...summary, batches};
}

workerpool.worker({previewFile, readBatches});
