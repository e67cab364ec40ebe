import {expect, test} from 'vitest';
import {createLines} from '../../../test/recognition/createLines.js';
import {findEmail} from './findEmail.js';

test.each([
  ['a label', 'E: Ivy.Marsh@Example.com', 'ivy.marsh@example.com'],
  ['a label without its colon', 'E-mailivy@example.com', 'ivy@example.com'],
  ['spaces around the at sign', 'ivy @ example.com.au', 'ivy@example.com.au'],
  ['a dropped dot', 'ivy@example com', 'ivy@example.com'],
  ['an at sign read as a letter', 'ivy.marsh7aoutlook.com', 'ivy.marsh7@outlook.com'],
  ['a mailbox named email', 'email@example.com', 'email@example.com'],
  ['a phone on the same line', '0491 570 156 | ivy@example.com', 'ivy@example.com'],
])('reads an email with %s', (_description, text, expected) => {
  expect(findEmail(createLines([text])).value).toBe(expected);
});

test('prefers a personal mailbox to a role mailbox', () => {
  const lines = createLines(['info@example.com', 'ivy@example.com']);

  expect(findEmail(lines).value).toBe('ivy@example.com');
});

test('corrects a lookalike letter in the domain from the company name', () => {
  const lines = createLines(['Ironbark Motors', 'ivy@lronbark.example']);

  expect(findEmail(lines).value).toBe('ivy@ironbark.example');
});

test('lowers the confidence of a repaired email', () => {
  expect(findEmail(createLines(['ivy@example com'])).confidence).toBe(0.6);
});

test('returns null for a website and a social media handle', () => {
  expect(findEmail(createLines(['www.example.com', 'Follow us @ironbark']))).toBeNull();
});
