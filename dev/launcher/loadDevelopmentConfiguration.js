import {loadConfiguration} from '../../server/src/server.js';

/** Returns the server configuration for `variables`, with development values for the rest. */
export function loadDevelopmentConfiguration(variables) {
  return loadConfiguration({
    JWT_SECRET: 'a-secret-for-local-development-only-0123456789',
    TRUSTED_PROXY_COUNT: '0',
    REQUEST_LOG: 'off',
    ...variables,
  });
}
