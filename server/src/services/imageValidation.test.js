import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createBlankImage} from '../../test/recognition/createBlankImage.js';
import {readSampleCard} from '../../test/recognition/readSampleCard.js';
import {validateImage} from './imageValidation.js';

const DAMAGED_ERROR = {fieldErrors: {file: 'This image is damaged or incomplete – try another'}};

test('returns the type and size that the content has', async () => {
  const image = await createBlankImage({width: 40, height: 30, format: 'png'});

  expect(await validateImage(image)).toEqual({
    mimeType: 'image/png',
    extension: 'png',
    width: 40,
    height: 30,
  });
});

test.each([
  ['an empty file', ''],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a PDF', '%PDF-1.7\n'],
])('rejects %s', async (_description, content) => {
  await expect(validateImage(Buffer.from(content))).rejects.toMatchObject({
    fieldErrors: {file: 'Use a JPEG, PNG or WebP image'},
  });
});

test('rejects an image type outside mimeTypes', async () => {
  const image = await createBlankImage({format: 'png'});

  await expect(validateImage(image, {mimeTypes: ['image/jpeg']})).rejects.toMatchObject({
    fieldErrors: {file: 'Use a JPEG image'},
  });
});

test('rejects an image over maxPixelCount', async () => {
  const image = await createBlankImage({width: 2000, height: 1001});

  await expect(validateImage(image, {maxPixelCount: 2_000_000})).rejects.toMatchObject({
    fieldErrors: {file: 'Use an image of at most 2 megapixels'},
  });
});

test.each(['jpeg', 'png', 'webp'])('rejects a %s without its last 2%%', async format => {
  const image = await sharp(await readSampleCard('tom-whelan.jpg'))
    .toFormat(format)
    .toBuffer();

  const truncatedImage = image.subarray(0, Math.floor(image.length * 0.98));

  await expect(validateImage(truncatedImage)).rejects.toMatchObject(DAMAGED_ERROR);
});

test('rejects a JPEG that ends inside its header', async () => {
  const image = await createBlankImage();

  await expect(validateImage(image.subarray(0, 30))).rejects.toMatchObject(DAMAGED_ERROR);
});
