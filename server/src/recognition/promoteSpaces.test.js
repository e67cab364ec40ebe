import {expect, test} from 'vitest';
import {promoteSpaces} from './promoteSpaces.js';

const AT_SIGN_CLASS = 2;

/** Each step holds the probabilities of no character, a letter, the at sign and the space. */
function promoteSteps(steps) {
  const tensor = {data: steps.flat(), dims: [1, steps.length, 4]};
  promoteSpaces(tensor, AT_SIGN_CLASS);
  return tensor.data;
}

test('gives a step to a likely space that ranks below no character', () => {
  expect(promoteSteps([[0.75, 0, 0, 0.25]])).toEqual([0, 0, 0, 1]);
});

test('keeps a step in which a space is unlikely', () => {
  expect(promoteSteps([[0.9, 0, 0, 0.1]])).toEqual([0.9, 0, 0, 0.1]);
});

test('keeps a step that holds a letter', () => {
  expect(promoteSteps([[0.1, 0.6, 0, 0.3]])).toEqual([0.1, 0.6, 0, 0.3]);
});

test('keeps every step of a line with an at sign', () => {
  const steps = [
    [0.75, 0, 0, 0.25],
    [0, 0, 1, 0],
  ];

  expect(promoteSteps(steps)).toEqual([0.75, 0, 0, 0.25, 0, 0, 1, 0]);
});
