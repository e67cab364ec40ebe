const fs = require('node:fs');
const path = require('node:path');

const ENV_FILE_PATH = path.join(__dirname, '.env');

/** Returns API_URL from the process environment or, failing that, from mobile/.env. */
function readApiUrl() {
  if (fs.existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return process.env.API_URL ?? '';
}

/** Release builds block cleartext traffic, so an http address would fail only on the device. */
function assertReleaseApiUrl(apiUrl) {
  if (URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:') return;
  throw new Error(
    `API_URL must be an https URL in a release build, received "${apiUrl}". ` +
      'Set it in mobile/.env or in the environment.',
  );
}

module.exports = {ENV_FILE_PATH, assertReleaseApiUrl, readApiUrl};
