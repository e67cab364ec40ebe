export * from './client.js';
export * from './factories.js';
export * from './locks.js';
export * from './sockets.js';
export * from './testServer.js';
