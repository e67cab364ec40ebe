import {expect, test} from 'vitest';
import {detectRotation} from './orientation.js';

function createBox(width, height) {
  const points = [
    {x: 0, y: 0},
    {x: width, y: 0},
    {x: width, y: height},
    {x: 0, y: height},
  ];
  return {points};
}

/** Returns an engine that reads a box well only when it starts at the point `textOrigin`. */
function createEngine(textOrigin) {
  const isUpright = ({points: [{x, y}]}) => x === textOrigin.x && y === textOrigin.y;
  return {
    recognizeBoxes: async (_image, boxes) =>
      boxes.map(box => ({confidence: isUpright(box) ? 0.99 : 0.4})),
  };
}

test.each([
  {expected: 0, box: createBox(300, 20), textOrigin: {x: 0, y: 0}},
  {expected: 90, box: createBox(20, 300), textOrigin: {x: 0, y: 300}},
  {expected: 180, box: createBox(300, 20), textOrigin: {x: 300, y: 20}},
  {expected: 270, box: createBox(20, 300), textOrigin: {x: 20, y: 0}},
])('returns $expected for text that starts at $textOrigin', async ({expected, box, textOrigin}) => {
  const rotation = await detectRotation(createEngine(textOrigin), {boxes: [box], sampleCount: 1});

  expect(rotation).toBe(expected);
});
