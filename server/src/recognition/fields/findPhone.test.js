import {expect, test} from 'vitest';
import {createLines} from '../../../test/recognition/createLines.js';
import {findPhone} from './findPhone.js';

function findAustralianPhone(entries) {
  return findPhone(createLines(entries), ['AU']);
}

test.each([
  ['0491 570 156', '+61491570156'],
  ['M:0491-570-156', '+61491570156'],
  ['+61 (0)491 570 156', '+61491570156'],
  ['Ph (02) 5550 4120', '+61255504120'],
  ['02 5550 4120(0)', '+61255504120'],
  ['1300 975 707', '+611300975707'],
  ['+1 202.555.0143', '+12025550143'],
  ['Tel/Fax: 02 5550 4120', '+61255504120'],
])('reads %s as %s', (text, expected) => {
  expect(findAustralianPhone([text]).value).toBe(expected);
});

test('prefers a mobile to a landline printed before it', () => {
  expect(findAustralianPhone(['Tel 02 5550 4120', '0491 570 156']).value).toBe('+61491570156');
});

test('follows the label where the digits do not distinguish a mobile', () => {
  const lines = createLines(['Office 202-555-0143', 'Cell 202-555-0178']);

  expect(findPhone(lines, ['US']).value).toBe('+12025550178');
});

test.each(['02 5550 4120 0491 570 156', '02 5550 4120 - 0491 570 156', '0255504120/0491570156'])(
  'separates the two numbers in %s',
  text => {
    expect(findAustralianPhone([text]).value).toBe('+61491570156');
  },
);

test.each(['Fax: 02 5550 8831', 'F 02 5550 8831', 'ABN 12 345 678 901', 'Lic. No. 1234567'])(
  'returns null for %s',
  text => {
    expect(findAustralianPhone([text])).toBeNull();
  },
);

test('applies a fax label that stands apart in the same row', () => {
  const entries = [
    {text: 'Fax', top: 0, width: 60},
    {text: '02 5550 8831', top: 0, left: 150},
  ];

  expect(findAustralianPhone(entries)).toBeNull();
});

test('falls back to the second region when the number is invalid in the first', () => {
  expect(findPhone(createLines(['0491 570 156']), ['US', 'AU']).value).toBe('+61491570156');
});

test('returns a number without an area code as printed, with low confidence', () => {
  expect(findAustralianPhone(['Ph 5550 4120'])).toMatchObject({
    value: '5550 4120',
    confidence: 0.5,
  });
});
