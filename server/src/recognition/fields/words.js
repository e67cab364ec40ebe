/** Returns the words of `text` in lower case without accents, splitting "RedgumJoinery" too. */
export function splitWords(text) {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/(\p{Ll}{2})(\p{Lu})/gu, '$1 $2')
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** Returns `text` as it would be spelled in a domain name. */
export function joinWords(text) {
  return splitWords(text).join('');
}

export function getInitials(words) {
  return words.map(word => word[0]).join('');
}

export function containsWord(text, wordSet) {
  return splitWords(text).some(word => wordSet.has(word));
}

/** Returns lower-case `text` with one representative for characters that look alike in print. */
export function foldLookalikes(text) {
  return text.replace(/[l1]/g, 'i').replace(/0/g, 'o');
}
