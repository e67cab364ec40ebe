import {constants} from 'node:zlib';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import {handleError, handleUnknownRoute} from './middleware/errorHandler.js';
import {logRequest} from './middleware/requestLog.js';
import * as routers from './routes/index.js';

const MAX_JSON_BODY_SIZE = '256kb';
// Each chunk takes a turn of the event loop, during which the whole response stays in memory.
const COMPRESSION_CHUNK_SIZE = 256 * 1024;
// Sync pages shrink about fivefold at the fastest level; a small response is not worth the delay.
const COMPRESSION_OPTIONS = {
  threshold: '64kb',
  chunkSize: COMPRESSION_CHUNK_SIZE,
  level: constants.Z_BEST_SPEED,
  brotli: {chunkSize: COMPRESSION_CHUNK_SIZE, params: {[constants.BROTLI_PARAM_QUALITY]: 1}},
};

export function createApp(configuration) {
  const app = express();
  app.locals.configuration = configuration;
  app.set('trust proxy', configuration.trustedProxyCount);
  app.set('etag', false);

  if (configuration.shouldLogRequests) app.use(logRequest);
  app.use(helmet());
  app.use(compression(COMPRESSION_OPTIONS));
  app.use(express.json({limit: MAX_JSON_BODY_SIZE}));
  app.use(Object.values(routers));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
