import {readFile} from 'node:fs/promises';
import {CATALOG_UPLOAD_RULES, FieldValidationError} from '@sunward/domain';
import {fileTypeFromFile} from 'file-type';
import sharp from 'sharp';
import {IMAGE_DECODE_OPTIONS, validateImage} from '../imageValidation.js';
import {saveMedia} from '../media/index.js';
import {createRateLimiter} from '../rateLimiter.js';

const MAX_IMAGE_PIXEL_COUNT = 52_000_000;
const MAX_IMAGE_SIDE_PIXELS = 1600;
const uploadLimiter = createRateLimiter({name: 'catalog', maxCount: 500, windowSeconds: 3600});

/** Encoding the image again drops its metadata, such as the GPS position of a customer's roof. */
async function prepareImage(filePath) {
  const imageBytes = await readFile(filePath);
  const {mimeType} = await validateImage(imageBytes, {
    mimeTypes: CATALOG_UPLOAD_RULES.image.mimeTypes,
    maxPixelCount: MAX_IMAGE_PIXEL_COUNT,
  });
  const buffer = await sharp(imageBytes, IMAGE_DECODE_OPTIONS)
    .autoOrient()
    .resize(MAX_IMAGE_SIDE_PIXELS, MAX_IMAGE_SIDE_PIXELS, {fit: 'inside', withoutEnlargement: true})
    .toBuffer();
  return {buffer, contentType: mimeType};
}

async function prepareFile(filePath, kind) {
  const {mimeTypes, formatNames} = CATALOG_UPLOAD_RULES[kind];
  const fileType = await fileTypeFromFile(filePath).catch(error => {
    // Only a failed read has `syscall`; other errors come from parsing a truncated file.
    if (error.syscall) throw error;
    return undefined;
  });
  if (!mimeTypes.includes(fileType?.mime)) {
    throw new FieldValidationError({file: `Use a file in ${formatNames} format`});
  }
  return {filePath, contentType: fileType.mime};
}

/** Checks by its content that the file at `filePath` is of `kind`, stores it and returns its path. */
export async function saveCatalogUpload({user}, {kind, filePath, mediaDirectory}) {
  await uploadLimiter.consume(user.id);
  const media = kind === 'image' ? await prepareImage(filePath) : await prepareFile(filePath, kind);
  return saveMedia({...media, mediaDirectory, uploaderId: user.id});
}
