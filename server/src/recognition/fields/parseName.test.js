import {expect, test} from 'vitest';
import {parseName} from './parseName.js';

test.each([
  ['IVY MARSH', 'Ivy Marsh'],
  ["SEAN O'HARA-JONES", "Sean O'Hara-Jones"],
  ['Dr. Ivy Marsh', 'Ivy Marsh'],
  ['Ivy Marsh, CPA', 'Ivy Marsh'],
  ['Ivy Marsh B.Eng.', 'Ivy Marsh'],
  ['Ivy Marsh | Director', 'Ivy Marsh'],
  ['J.R.Marsh', 'J. R. Marsh'],
  ['Ivy van der Berg', 'Ivy van der Berg'],
  ['Ivy MacLean', 'Ivy MacLean'],
  ['HelenRose Marsh', 'Helen Rose Marsh'],
  ['IvyMarsh', 'Ivy Marsh'],
  ['Ivy Russ0', 'Ivy Russo'],
  ['Zoë Müller', 'Zoë Müller'],
])('parses %s as %s', (text, expected) => {
  expect(parseName(text).value).toBe(expected);
});

test.each([
  'Sales Manager',
  'Ironbark Pty Ltd',
  'Ironbark Motors',
  'Fresh From Our Ovens',
  '12 Ironbark Close',
  'ivy@example.com',
])('returns null for %s', text => {
  expect(parseName(text)).toBeNull();
});
