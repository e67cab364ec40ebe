import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
export const PREVIEW_CONFIG_FILE = path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.js');
