import sharp from 'sharp';
import {afterAll, expect, test} from 'vitest';
import {SAMPLE_CARDS} from '../../../dev/demo/cards/sampleCards.js';
import {createBlankImage} from '../../test/recognition/createBlankImage.js';
import {readSampleCard} from '../../test/recognition/readSampleCard.js';
import {createScanPool} from './scanPool.js';

const TOM_WHELAN = {
  name: 'Tom Whelan',
  company: 'Whelan Dairy',
  phone: '+61491570156',
  email: 'tom@example.com',
};
const pool = createScanPool({processCount: 1, timeoutMs: 50_000});

afterAll(pool.close);

test.each(SAMPLE_CARDS)('reads every field of $fileName', async card => {
  const result = await pool.scanCard(await readSampleCard(card.fileName), ['AU']);

  expect(result).toMatchObject({
    name: card.name,
    company: card.company,
    phone: card.phone.replace(/^0/, '+61').replaceAll(' ', ''),
    email: card.email,
  });
});

test.each([90, 180, 270])('reads a card rotated by %i degrees', async degrees => {
  const photo = await sharp(await readSampleCard('tom-whelan.jpg'))
    .rotate(degrees)
    .toBuffer();

  expect(await pool.scanCard(photo, ['AU'])).toMatchObject(TOM_WHELAN);
});

test('reads a photo that is both rotated and tagged with an EXIF orientation', async () => {
  const photo = await sharp(await readSampleCard('tom-whelan.jpg'))
    .withMetadata({orientation: 6})
    .toBuffer();

  expect(await pool.scanCard(photo, ['AU'])).toMatchObject(TOM_WHELAN);
});

test('reads a greyscale PNG with an alpha channel', async () => {
  const photo = await sharp(await readSampleCard('tom-whelan.jpg'))
    .toColourspace('b-w')
    .ensureAlpha()
    .png()
    .toBuffer();

  expect(await pool.scanCard(photo, ['AU'])).toMatchObject(TOM_WHELAN);
});

test.each([
  [1, 1],
  [1600, 2],
])('finds no text in an image of %i by %i pixels', async (width, height) => {
  const photo = await createBlankImage({width, height});

  expect((await pool.scanCard(photo, ['AU'])).rawText).toBe('');
});
