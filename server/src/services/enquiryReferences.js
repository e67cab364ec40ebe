import {randomInt} from 'node:crypto';

// No two of these characters look alike, and without vowels they spell no word.
const ALPHABET = '234679CFHJKMQRWX';
const GROUP_LENGTH = 4;

function createGroup() {
  return Array.from({length: GROUP_LENGTH}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** Returns a random reference that can be read out by phone, such as "K7RW-4H2X". */
export function createReference() {
  return `${createGroup()}-${createGroup()}`;
}
