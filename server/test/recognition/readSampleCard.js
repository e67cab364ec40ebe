import {readFile} from 'node:fs/promises';

export function readSampleCard(fileName) {
  return readFile(new URL(`../../../dev/demo/cards/${fileName}`, import.meta.url));
}
