import {validateImage} from '../imageValidation.js';
import {createRateLimiter} from '../rateLimiter.js';
import {saveMedia} from './mediaStore.js';

// The app sends at most 1600 × 1600 pixels.
const MAX_PIXEL_COUNT = 4_000_000;
const uploadLimiter = createRateLimiter({name: 'media', maxCount: 1000, windowSeconds: 3600});

/** Validates and stores a photo from `user`. Returns its path. */
export async function savePhoto({user}, {mediaDirectory, buffer}) {
  await uploadLimiter.consume(user.id);
  const {mimeType} = await validateImage(buffer, {maxPixelCount: MAX_PIXEL_COUNT});
  return saveMedia({mediaDirectory, buffer, contentType: mimeType, uploaderId: user.id});
}
