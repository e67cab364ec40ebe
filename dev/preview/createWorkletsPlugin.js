import {createHash, randomUUID} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {CACHE_DIRECTORY} from '../paths.js';

const require = createRequire(import.meta.url);

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'worklets');
const PLUGIN_VERSION = require('react-native-worklets/package.json').version;
const WORKLET_PATTERN =
  /['"]worklet['"]|react-native-(reanimated|worklets)|\bGesture\.|\b(useAnimated\w+|useDerivedValue|runOnUI|scheduleOnUI)\(/;

function runBabel(code, filename) {
  return require('@babel/core').transformSync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: {plugins: ['jsx']},
    retainLines: true,
    plugins: [[require.resolve('react-native-worklets/plugin'), {disableSourceMaps: true}]],
  }).code;
}

function transformWithCache(code, filename) {
  const cacheKey = createHash('sha256')
    .update([PLUGIN_VERSION, process.env.NODE_ENV, filename, code].join('\0'))
    .digest('hex');
  const cacheFile = path.join(OUTPUT_DIRECTORY, cacheKey);

  if (!existsSync(cacheFile)) {
    // Concurrent builds share the cache, so an entry appears by an atomic rename.
    const temporaryFile = `${cacheFile}.${randomUUID()}`;
    mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
    writeFileSync(temporaryFile, runBabel(code, filename));
    renameSync(temporaryFile, cacheFile);
  }
  return readFileSync(cacheFile, 'utf8');
}

/** Returns a Vite plugin that applies the worklets Babel plugin, as Metro does for the phone. */
export function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {id: {include: /\.jsx?$/, exclude: /\.cache\/vite/}, code: WORKLET_PATTERN},
      handler: (code, filename) => ({code: transformWithCache(code, filename), map: null}),
    },
  };
}
