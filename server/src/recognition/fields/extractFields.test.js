import {expect, test} from 'vitest';
import {createLines} from '../../../test/recognition/createLines.js';
import {extractFields} from './extractFields.js';

test('returns every field with its confidence', () => {
  const lines = createLines([
    'Ironbark Motors Pty Ltd',
    'Ivy Marsh',
    'Fleet Manager',
    {text: 'M 0491 570 156', confidence: 0.914},
    'ivy@example.com',
  ]);

  expect(extractFields(lines, ['AU'])).toMatchObject({
    name: 'Ivy Marsh',
    company: 'Ironbark Motors Pty Ltd',
    phone: '+61491570156',
    email: 'ivy@example.com',
    confidence: {name: 1, company: 1, phone: 0.91, email: 1},
  });
});

test('orders rawText by row and then from left to right', () => {
  const lines = createLines([
    {text: 'third', top: 100},
    {text: 'second', top: 0, left: 500},
    {text: 'first', top: 5},
  ]);

  expect(extractFields(lines, ['AU']).rawText).toBe('first\nsecond\nthird');
});

test('returns no fields for lines of punctuation', () => {
  expect(extractFields(createLines(['***', '(', ', -']), ['AU'])).toMatchObject({
    name: null,
    company: null,
    phone: null,
    email: null,
  });
});
