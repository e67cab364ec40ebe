import {fitPhotoToLimits} from '../../../mobile/src/native/fitPhotoToLimits.js';
import {IS_BROWSER, createBlobUri, getBlob} from './blobUris.js';

/** Decoding applies the EXIF orientation, and encoding from a canvas writes no EXIF. */
async function encodeJpeg(blob, {maxSideLength, qualityPercent}) {
  const bitmap = await createImageBitmap(blob);
  const scale = Math.min(1, maxSideLength / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: qualityPercent / 100});
  return {uri: createBlobUri(jpeg), width, height, size: jpeg.size};
}

export function createFakeImageResizer() {
  return {
    async resizePhoto(uri) {
      const blob = getBlob(uri);
      if (IS_BROWSER) return fitPhotoToLimits(options => encodeJpeg(blob, options));
      // Jest has no canvas, so the photo passes through undecoded.
      return {uri: createBlobUri(blob), width: null, height: null, size: blob.size};
    },
  };
}
