import {Image} from 'paddleocr';
import sharp from 'sharp';
import {IMAGE_DECODE_OPTIONS} from '../services/imageValidation.js';
import {getTiltAngle, getUprightRectangle} from './boxGeometry.js';
import {detectRotation} from './orientation.js';

const MAX_SIDE_PIXELS = 1600;
// Bounds the work on a photo of a full page. A card has 10 to 30 lines.
const MAX_LINE_COUNT = 60;
const MIN_LINE_CONFIDENCE = 0.5;

async function decodeImage(imageBytes, degrees) {
  const {data, info} = await sharp(imageBytes, {...IMAGE_DECODE_OPTIONS, autoOrient: true})
    .rotate(degrees)
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .toColourspace('srgb')
    .raw()
    .toBuffer({resolveWithObject: true});
  return new Image(info.width, info.height, info.channels, data);
}

async function detectText(engine, imageBytes, degrees) {
  const image = await decodeImage(imageBytes, degrees);
  const boxes = await engine.detectBoxes(image);
  boxes.sort((left, right) => right.width * right.height - left.width * left.height);
  return {image, boxes: boxes.slice(0, MAX_LINE_COUNT)};
}

async function detectUprightText(engine, imageBytes) {
  const detection = await detectText(engine, imageBytes, 0);
  const degrees = await detectRotation(engine, detection.image, detection.boxes);
  return degrees === 0 ? detection : detectText(engine, imageBytes, degrees);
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
