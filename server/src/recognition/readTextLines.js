import {Image} from 'paddleocr';
import sharp from 'sharp';
import {IMAGE_DECODE_OPTIONS} from '../services/imageValidation.js';
import {getTiltAngle, getUprightRectangle, rotateBoxCorners} from './boxGeometry.js';
import {detectRotation} from './orientation.js';

// Detection takes most of a scan's time, in proportion to its pixels.
const THUMBNAIL_PASS = {imageSidePixels: 768, detectionSidePixels: 384, sampleCount: 2};
const FULL_PASS = {imageSidePixels: 1600, detectionSidePixels: 960, sampleCount: 4};
// Bounds the work on a photo of a full page. A card has 10 to 30 lines.
const MAX_LINE_COUNT = 60;
const MIN_LINE_CONFIDENCE = 0.5;

async function decodeImage(imageBytes, degrees, maxSidePixels) {
  const {data, info} = await sharp(imageBytes, {...IMAGE_DECODE_OPTIONS, autoOrient: true})
    .rotate(degrees)
    .resize(maxSidePixels, maxSidePixels, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .toColourspace('srgb')
    .raw()
    .toBuffer({resolveWithObject: true});
  return new Image(info.width, info.height, info.channels, data);
}

/** Returns `{image, boxes, rotation}` for the photo turned by `degrees`. See `detectRotation`. */
async function detectText(engine, imageBytes, degrees, pass) {
  const image = await decodeImage(imageBytes, degrees, pass.imageSidePixels);
  const boxes = (await engine.detectBoxes(image, pass.detectionSidePixels))
    .sort((left, right) => right.width * right.height - left.width * left.height)
    .slice(0, MAX_LINE_COUNT);
  const rotation = await detectRotation(engine, {image, boxes, sampleCount: pass.sampleCount});
  return {image, boxes, rotation};
}

/** Detection outlines upright text best, so a thumbnail first decides how to turn the photo. */
async function detectUprightText(engine, imageBytes) {
  const thumbnail = await detectText(engine, imageBytes, 0, THUMBNAIL_PASS);
  const {image, boxes, rotation} = await detectText(
    engine,
    imageBytes,
    thumbnail.rotation,
    FULL_PASS,
  );
  // `rotation` is 0 unless the thumbnail misled. Recognition crops each line by its corner order.
  return {image, boxes: boxes.map(box => rotateBoxCorners(box, rotation))};
}

/** Returns the photo's lines, unordered, as `{text, confidence, left, top, width, height}`. */
export async function readTextLines(engine, imageBytes) {
  const {image, boxes} = await detectUprightText(engine, imageBytes);
  const tiltAngle = getTiltAngle(boxes);
  const results = await engine.recognizeBoxes(image, boxes);
  return results
    .filter(result => result.confidence >= MIN_LINE_CONFIDENCE)
    .map(({text, confidence, box}) => ({
      text: text.normalize('NFKC').replace(/\s+/g, ' ').trim(),
      confidence,
      ...getUprightRectangle(box, tiltAngle),
    }))
    .filter(line => line.text !== '');
}
