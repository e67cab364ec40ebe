import {randomInt} from 'node:crypto';

const GROUP_LENGTH = 4;

/** Returns `groupCount` groups of four random characters of `alphabet`, joined by hyphens. */
export function createRandomCode(alphabet, groupCount) {
  const pickCharacter = () => alphabet[randomInt(alphabet.length)];
  const createGroup = () => Array.from({length: GROUP_LENGTH}, pickCharacter).join('');
  return Array.from({length: groupCount}, createGroup).join('-');
}
