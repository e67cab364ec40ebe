import {expect, onTestFinished, test} from 'vitest';
import {startDemoStore} from './startDemoStore.js';

async function fetchStorePage(path) {
  const store = await startDemoStore(0);
  onTestFinished(store.close);
  return fetch(`${store.url}${path}`);
}

test('serves a product page that the preview may fetch from its own origin', async () => {
  const response = await fetchStorePage('/products/halo-440');

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(await response.text()).toContain('<h1>Halo 440</h1>');
});

test('answers 404 for an unknown page', async () => {
  expect((await fetchStorePage('/basket')).status).toBe(404);
});
