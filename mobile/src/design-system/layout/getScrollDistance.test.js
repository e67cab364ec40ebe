import {getScrollDistance} from './getScrollDistance';

test.each([
  ['inside', {top: 150, bottom: 250}, 0],
  ['above', {top: 40, bottom: 140}, -60],
  ['below', {top: 450, bottom: 550}, 50],
  ['taller than', {top: 0, bottom: 480}, -20],
])(
  'returns the distance to a target that is %s the viewport',
  (_name, target, expectedDistance) => {
    expect(getScrollDistance(target, {top: 100, bottom: 500})).toBe(expectedDistance);
  },
);
