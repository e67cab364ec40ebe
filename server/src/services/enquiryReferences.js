import {createRandomCode} from './randomCodes.js';

// No two of these characters look alike, and without vowels they spell no word.
const ALPHABET = '234679CFHJKMQRWX';
const GROUP_COUNT = 2;

/** Returns a random reference that can be read out by phone, such as "K7RW-4H2X". */
export function createReference() {
  return createRandomCode(ALPHABET, GROUP_COUNT);
}
