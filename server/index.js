import {loadConfiguration, startServer} from './src/server.js';

try {
  const server = await startServer(loadConfiguration(process.env));
  console.log(`Sunward API listening on ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
} catch (error) {
  console.error(`Sunward API failed to start: ${error.message}`);
  process.exitCode = 1;
}
