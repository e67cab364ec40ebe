// The entry point of a child process of the scan pool.
import sharp from 'sharp';
import workerpool from 'workerpool';
import {extractFields} from './fields/extractFields.js';
import {createOcrEngine} from './ocrEngine.js';
import {readTextLines} from './readTextLines.js';

sharp.concurrency(1);
sharp.cache(false);
const engine = await createOcrEngine();

async function scanCard(imageBytes, regions) {
  return extractFields(await readTextLines(engine, imageBytes), regions);
}

workerpool.worker({scanCard});
