import {ADDRESS_WORDS, BUSINESS_WORDS, JOB_TITLE_WORDS, LEGAL_FORM_WORDS} from './vocabulary.js';
import {containsWord, joinWords, splitWords} from './words.js';

const INTERNET_ADDRESS_PATTERN = /@|www\.|https?:|\w\.(com|net|org)\b/i;
const LONG_NUMBER_PATTERN = /(\d[\s().-]*){5}/;
const MIN_LOGO_LENGTH = 3;

/** Returns whether `text` holds an email, a website, a phone number or a postcode. */
export function isContactText(text) {
  return INTERNET_ADDRESS_PATTERN.test(text) || LONG_NUMBER_PATTERN.test(text);
}

export function isAddressText(text) {
  return /\d/.test(text) && (containsWord(text, ADDRESS_WORDS) || text.includes(','));
}

export function hasLegalForm(text) {
  const words = splitWords(text);
  return words.length > 1 && LEGAL_FORM_WORDS.has(words.at(-1));
}

export function hasBusinessWord(text) {
  return containsWord(text, BUSINESS_WORDS);
}

/** Returns whether `line` contains a word that also stands alone on the card, as a logo does. */
export function repeatsLogo(lines, line) {
  const words = splitWords(line.text).filter(word => word.length >= MIN_LOGO_LENGTH);
  return lines.some(other => other !== line && words.includes(joinWords(other.text)));
}

export function isJobTitle(text) {
  return containsWord(text, JOB_TITLE_WORDS) && !hasLegalForm(text) && !isContactText(text);
}
