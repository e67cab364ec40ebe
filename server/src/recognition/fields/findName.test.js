import {expect, test} from 'vitest';
import {createLines} from '../../../test/recognition/createLines.js';
import {findName} from './findName.js';

test('prefers the line above a job title', () => {
  const lines = createLines(['Copper Kettle', 'Ivy Marsh', 'General Manager']);

  expect(findName(lines).value).toBe('Ivy Marsh');
});

test('prefers the line that matches the mailbox', () => {
  const lines = createLines(['Copper Kettle', 'Ivy Marsh']);

  expect(findName(lines, 'imarsh@example.com').value).toBe('Ivy Marsh');
});

test('ignores a line that matches the website', () => {
  expect(findName(createLines(['Copper Kettle', 'www.copperkettle.example']))).toBeNull();
});

test('returns null for the capitalised slogan of a shop', () => {
  expect(findName(createLines(['FRESH BREAD DAILY', '02 5550 4120']))).toBeNull();
});

test('gives low confidence to a name that only its form supports', () => {
  expect(findName(createLines(['Ivy Marsh'])).confidence).toBeCloseTo(0.4);
});

test('gives full confidence to a name that a job title and the mailbox support', () => {
  const lines = createLines(['Ivy Marsh', 'General Manager']);

  expect(findName(lines, 'ivy@example.com').confidence).toBe(1);
});

test.each(['Ironbark', 'IronBark'])('returns null for the logo %s', text => {
  expect(findName(createLines([text, '02 5550 4120']))).toBeNull();
});

test('accepts a single word that a job title and the mailbox support', () => {
  const lines = createLines(['Ivy', 'General Manager']);

  expect(findName(lines, 'ivy@example.com').value).toBe('Ivy');
});
