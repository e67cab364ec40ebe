import {calculateArcs, createLineScale, findZeroCrossing} from './chartGeometry';

const RING = {circumference: 100, gap: 2};

test('splits the ring in proportion to the values, with a gap between arcs', () => {
  expect(calculateArcs([{value: 3}, {value: 1}], RING)).toEqual([
    {start: 1, length: 73},
    {start: 76, length: 23},
  ]);
});

test('closes the ring when only one value is positive', () => {
  expect(calculateArcs([{value: 0}, {value: 5}], RING)).toEqual([
    {start: 0, length: 0},
    {start: 0, length: 100},
  ]);
});

test('draws no arc when every value is zero', () => {
  expect(calculateArcs([{value: 0}], RING)).toEqual([{start: 0, length: 0}]);
});

test('interpolates the x at which a line rises through zero', () => {
  expect(
    findZeroCrossing([
      {x: 4, y: -30},
      {x: 5, y: 10},
    ]),
  ).toBe(4.75);
});

test('finds no crossing on a line that stays negative', () => {
  expect(
    findZeroCrossing([
      {x: 0, y: -30},
      {x: 1, y: -10},
    ]),
  ).toBeNull();
});

test('keeps zero in the y range of a line that stays positive', () => {
  const {scaleY} = createLineScale(
    [
      {x: 0, y: 50},
      {x: 1, y: 100},
    ],
    {width: 100, height: 100, padding: 0},
  );

  expect([scaleY(0), scaleY(50), scaleY(100)]).toEqual([100, 50, 0]);
});
