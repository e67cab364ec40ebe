import {FieldValidationError} from '@sunward/domain';
import {fileTypeFromBuffer} from 'file-type';
import sharp from 'sharp';

const FORMAT_NAME_BY_MIME_TYPE = {'image/jpeg': 'JPEG', 'image/png': 'PNG', 'image/webp': 'WebP'};
const DEFAULT_MAX_PIXEL_COUNT = 25_000_000;
const THUMBNAIL_SIDE_PIXELS = 32;
const formatList = new Intl.ListFormat('en-GB', {type: 'disjunction'});

/** sharp's default also fails on the harmless warnings that some phones' JPEGs cause. */
export const IMAGE_DECODE_OPTIONS = {failOn: 'error'};

function createFileError(message) {
  return new FieldValidationError({file: message});
}

function rejectDamagedImage() {
  throw createFileError('This image is damaged or incomplete – try another');
}

/**
 * Returns `{mimeType, extension, width, height}` from the content of `imageBytes`. Throws a
 * FieldValidationError for `file` unless it is a complete image within the given limits.
 */
export async function validateImage(
  imageBytes,
  {mimeTypes = Object.keys(FORMAT_NAME_BY_MIME_TYPE), maxPixelCount = DEFAULT_MAX_PIXEL_COUNT} = {},
) {
  // The signature is checked first, so that sharp never parses other formats such as SVG.
  const fileType = await fileTypeFromBuffer(imageBytes).catch(rejectDamagedImage);
  if (!mimeTypes.includes(fileType?.mime)) {
    const formatNames = mimeTypes.map(mimeType => FORMAT_NAME_BY_MIME_TYPE[mimeType]);
    throw createFileError(`Use a ${formatList.format(formatNames)} image`);
  }

  const image = sharp(imageBytes, {...IMAGE_DECODE_OPTIONS, limitInputPixels: false});
  const {width, height} = await image.metadata().catch(rejectDamagedImage);
  if (width * height > maxPixelCount) {
    throw createFileError(`Use an image of at most ${maxPixelCount / 1_000_000} megapixels`);
  }

  // Only decoding every row reveals a truncated file.
  await image
    .resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS, {fit: 'fill'})
    .raw()
    .toBuffer()
    .catch(rejectDamagedImage);
  return {mimeType: fileType.mime, extension: fileType.ext, width, height};
}
