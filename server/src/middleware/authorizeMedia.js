import {assertCanReadMedia, getMedia} from '../services/media/mediaAccess.js';
import {authenticate} from './authenticate.js';

/** Sets `request.media`. Only a file that is not public needs a token, and access to its record. */
export async function authorizeMedia(request, response, next) {
  request.media = await getMedia(request.params.name);
  if (request.media.access !== 'public') {
    await authenticate(request, response, () => undefined);
    await assertCanReadMedia(request.context.user, request.media);
  }
  next();
}
