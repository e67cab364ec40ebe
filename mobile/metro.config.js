const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {readApiUrl} = require('./env.config');

const repositoryRoot = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists the dependencies to the repository root.
  watchFolders: [path.join(repositoryRoot, 'node_modules'), path.join(repositoryRoot, 'domain')],
  // API_URL is inlined into transformed modules, so a new value must invalidate the cache.
  cacheVersion: `API_URL=${readApiUrl()}`,
});
