import {expect, test} from 'vitest';
import {createLines} from '../../../test/recognition/createLines.js';
import {findCompany} from './findCompany.js';

test('prefers a line with a legal form to a larger slogan', () => {
  const lines = createLines([{text: 'Built To Last', height: 60}, 'Ironbark Pty Ltd']);

  expect(findCompany(lines, {}).value).toBe('Ironbark Pty Ltd');
});

test('prefers the line that matches the domain', () => {
  const lines = createLines(['Built To Last', 'Copper Kettle', 'ivy@copperkettle.example']);

  expect(findCompany(lines, {}).value).toBe('Copper Kettle');
});

test('prefers the largest line when there is no other evidence', () => {
  const lines = createLines(['Built To Last', {text: 'Copper Kettle', height: 60}]);

  expect(findCompany(lines, {}).value).toBe('Copper Kettle');
});

test('joins a name that continues on the next line', () => {
  const lines = createLines([{text: 'IRONBARK', height: 50}, 'MOTORS']);

  expect(findCompany(lines, {}).value).toBe('IRONBARK MOTORS');
});

test('joins a name that continues in the same row', () => {
  const lines = createLines(['Ironbark', {text: 'Holdings Ltd', top: 0, left: 320}]);

  expect(findCompany(lines, {}).value).toBe('Ironbark Holdings Ltd');
});

test('returns null for a card with only a person, a job title and an address', () => {
  const lines = createLines(['Ivy Marsh', 'Design Consultant', '12 Market Street']);

  expect(findCompany(lines, {nameLine: lines[0]})).toBeNull();
});

test.each([
  ['IronbarkMotors', 'Ironbark Motors'],
  ['IronBark Motors', 'IronBark Motors'],
])('spaces %s as %s', (text, expected) => {
  expect(findCompany(createLines([text]), {}).value).toBe(expected);
});
