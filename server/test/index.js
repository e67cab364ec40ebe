export * from './client.js';
export * from './factories.js';
export * from './testServer.js';
