import {ApiError, NotFoundError} from '../errors.js';
import * as cardImages from '../services/media/cardImages.js';
import {savePhoto} from '../services/media/photoUploads.js';

// The content at a path never changes, but an administrator can withdraw a public file.
const PUBLIC_HEADERS = {
  'Cache-Control': 'public, max-age=86400, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};
// The app keeps its own copy, which it removes at sign-out.
const PRIVATE_HEADERS = {'Cache-Control': 'private, no-store'};

function translateSendError(error) {
  if (error.status === 404) return new NotFoundError();
  if (error.status === 412) return new ApiError(412, 'precondition_failed', 'The file differs');
  if (error.status === 416) return new ApiError(416, 'invalid_range', 'Use a range in the file');
  return error;
}

export async function uploadPhoto({app, context, file}, response) {
  const {mediaDirectory} = app.locals.configuration;
  const path = await savePhoto(context, {mediaDirectory, buffer: file.buffer});
  response.status(201).json({path});
}

export function sendMedia({app, media}, response, next) {
  const headers = {
    ...(media.access === 'public' ? PUBLIC_HEADERS : PRIVATE_HEADERS),
    'Content-Type': media.contentType,
  };
  response.sendFile(media.name, {root: app.locals.configuration.mediaDirectory, headers}, error => {
    // A player closes its connection whenever the user seeks.
    if (!error || error.code === 'ECONNABORTED' || error.syscall === 'write') return;
    if (!response.headersSent) response.type('json').set('Cache-Control', 'no-store');
    next(translateSendError(error));
  });
}

export async function setCardImage({context, params, body}, response) {
  response.json(await cardImages.setCardImage(context, params.id, body));
}
