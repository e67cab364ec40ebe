import {measureBox, rotateBoxCorners} from './boxGeometry.js';

const UPRIGHT_CONFIDENCE = 0.93;

function getAspectRatio(box) {
  const {width, height} = measureBox(box);
  return width / height;
}

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the two clockwise rotations that make most text of `boxes` horizontal. */
function getCandidateRotations(boxes) {
  const aspectRatios = boxes.map(getAspectRatio);
  const horizontalLength = sumValues(aspectRatios.filter(ratio => ratio >= 1));
  const verticalLength = sumValues(aspectRatios.filter(ratio => ratio < 1).map(ratio => 1 / ratio));
  return verticalLength > horizontalLength ? [90, 270] : [0, 180];
}

/**
 * Returns the clockwise rotation (0, 90, 180 or 270) that makes the text in `boxes` upright, from
 * the confidence with which the `sampleCount` longest lines are read in each direction.
 */
export async function detectRotation(engine, {image, boxes, sampleCount}) {
  async function scoreRotation(degrees) {
    const sampleBoxes = boxes
      .map(box => rotateBoxCorners(box, degrees))
      .sort((left, right) => getAspectRatio(right) - getAspectRatio(left))
      .slice(0, sampleCount);
    const results = await engine.recognizeBoxes(image, sampleBoxes);
    return sumValues(results.map(result => result.confidence)) / sampleBoxes.length;
  }

  if (boxes.length === 0) return 0;
  const [degrees, oppositeDegrees] = getCandidateRotations(boxes);
  const score = await scoreRotation(degrees);
  if (score >= UPRIGHT_CONFIDENCE) return degrees;
  return (await scoreRotation(oppositeDegrees)) > score ? oppositeDegrees : degrees;
}
