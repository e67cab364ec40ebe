import {hasBusinessWord, hasLegalForm, isContactText, isJobTitle} from './lineKinds.js';
import {ADDRESS_WORDS, HONORIFICS, NAME_PARTICLES, PROSE_WORDS} from './vocabulary.js';
import {containsWord, joinWords} from './words.js';

const NAME_WORD_PATTERN = /^\p{L}[\p{L}'’-]*\.?$/u;
// Recognition confuses the case of letters whose capital has the same shape.
const TITLE_CASE_PATTERN = /^[\p{Lu}cosvwz][\p{Ll}'’]/u;
const INITIAL_PATTERN = /^\p{Lu}\.?$/u;
const QUALIFICATION_PATTERN = /(?: (?:[BM]\. ?[A-Z][a-z]{0,3}\.?|Ph\.? ?D\.?|MBA|CPA|MD))+$/;
const JOINED_WORDS_PATTERN = /(?<=\p{Ll}{2})(?<!Mac|Fitz)(?=\p{Lu})/gu;
const SEPARATOR_PATTERN = /[,|(]| [-–] /;
const MAX_WORD_COUNT = 5;

function capitalizeWord(word) {
  if (NAME_PARTICLES.has(word)) return word;
  const isSingleCase = word === word.toUpperCase() || word === word.toLowerCase();
  // Two capitals are usually initials.
  if (!isSingleCase || /^\p{Lu}{2}$/u.test(word)) return word;
  return word.toLowerCase().replace(/(?<=^|['’-])\p{L}/gu, letter => letter.toUpperCase());
}

/** Restores the spaces that recognition drops, and an "o" that it reads as a zero. */
function repairText(text) {
  return text
    .replace(/\.(?=\p{L})/gu, '. ')
    .replace(JOINED_WORDS_PATTERN, ' ')
    .replace(/(?<=\p{Ll})0(?!\d)/gu, 'o');
}

function isOtherKindOfText(text) {
  return (
    isContactText(text) ||
    isJobTitle(text) ||
    hasLegalForm(text) ||
    hasBusinessWord(text) ||
    containsWord(text, PROSE_WORDS)
  );
}

function hasNameShape(words) {
  return (
    words.length <= MAX_WORD_COUNT &&
    words.every(word => NAME_WORD_PATTERN.test(word)) &&
    words.some(word => word.length > 2) &&
    /^\p{Lu}/u.test(words[0]) &&
    !NAME_PARTICLES.has(words.at(-1))
  );
}

/**
 * Returns the person's name with which `text` could begin, without honorifics and qualifications,
 * and what its form shows. Returns null when `text` cannot be a name.
 */
export function parseName(text) {
  const [firstSegment, ...otherSegments] = text.split(SEPARATOR_PATTERN);
  const nameText = firstSegment.trim().replace(QUALIFICATION_PATTERN, '');
  const allWords = repairText(nameText).split(' ');
  const hasHonorific = HONORIFICS.has(joinWords(allWords[0]));
  const words = hasHonorific ? allWords.slice(1) : allWords;
  if (!hasNameShape(words) || isOtherKindOfText(words.join(' '))) return null;

  const remainder = otherSegments.join(' ');
  return {
    value: words.map(capitalizeWord).join(' '),
    hasHonorific,
    isSingleWord: words.length === 1,
    // A logo such as "SunPeak" has the form of a name whose space was dropped.
    isUnspaced: !/[ .]/.test(nameText),
    hasInitial: INITIAL_PATTERN.test(words[0]) || words.some(word => /^\p{Lu}\.$/u.test(word)),
    hasInlineJobTitle: isJobTitle(remainder),
    isTitleCase: words.every(word => NAME_PARTICLES.has(word) || TITLE_CASE_PATTERN.test(word)),
    hasParticle: words.some(word => NAME_PARTICLES.has(word)),
    resemblesAddress: containsWord(text, ADDRESS_WORDS) || /\d/.test(remainder),
  };
}
