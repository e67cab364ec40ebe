import {expect} from 'vitest';

export function createImportForm(content, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([content]), 'leads.csv');
  return form;
}

/** Imports `content` as `client`, and resolves with the job once it has ended. */
export async function importFile(client, content, fields) {
  const {status, body} = await client.post('/lead-imports', createImportForm(content, fields));
  expect(status, JSON.stringify(body)).toBe(202);
  const getJob = async () => (await client.get(`/lead-imports/${body.id}`)).body;
  await expect.poll(async () => (await getJob()).status, {timeout: 20_000}).not.toBe('running');
  return getJob();
}
