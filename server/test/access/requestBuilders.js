import {randomUUID} from 'node:crypto';
import {createBlankImage} from '../recognition/createBlankImage.js';

export const REPORT_PATH = '/reports?from=2000-01-01T00:00:00Z&to=2999-01-01T00:00:00Z';

export function createFileForm(content, fileName) {
  const form = new FormData();
  form.set('file', new Blob([content]), fileName);
  return form;
}

export async function createImageForm() {
  return createFileForm(await createBlankImage({width: 64, height: 40}), 'photo.jpg');
}

export function buildNewUser() {
  return {name: 'Ann Park', email: `${randomUUID()}@example.com`, role: 'rep', teamName: 'North'};
}
