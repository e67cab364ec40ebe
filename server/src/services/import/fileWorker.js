// The entry point of the child process that reads one uploaded file.
import {readFile} from 'node:fs/promises';
import workerpool from 'workerpool';
import {previewLeadFile, readLeadFile} from './readLeadFile.js';

async function previewFile(filePath, options) {
  return previewLeadFile(await readFile(filePath), options);
}

async function readBatches(filePath, options) {
  return readLeadFile(await readFile(filePath), options);
}

workerpool.worker({previewFile, readBatches});
