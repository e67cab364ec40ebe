import {createServer} from 'vite';
import {PREVIEW_CONFIG_FILE} from '../paths.js';

/** Serves the browser preview, with hot reload, for the API at `apiUrl`. */
export async function startPreview(apiUrl) {
  const server = await createServer({
    configFile: PREVIEW_CONFIG_FILE,
    logLevel: 'warn',
    clearScreen: false,
    define: {'import.meta.env.VITE_API_URL': JSON.stringify(apiUrl)},
  });
  await server.listen();
  return {url: server.resolvedUrls.local[0], close: () => server.close()};
}
