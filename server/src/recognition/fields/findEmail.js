import {selectBestCandidate, sumEvidence} from './candidates.js';
import {isContactText} from './lineKinds.js';
import {ROLE_MAILBOXES} from './vocabulary.js';
import {foldLookalikes, splitWords} from './words.js';

const EMAIL_PATTERN = /[a-z0-9][\w.+-]*@(?:[a-z0-9-]+\.)+[a-z]{2,}/g;
// Recognition drops the colon after a label. "email@" and "email.us@" are mailbox names.
const LABEL_PATTERN = /\be-?mail(?![@._])/g;
const MISREAD_AT_SIGN_PATTERN = /^([^@]*\w)[a©®](?=(?:gmail|hotmail|icloud|outlook|yahoo)\.)/;
const MISSING_DOT_PATTERN = /(@[a-z0-9-]+)[ ,] ?(?=(?:com|net|org)\b)/;
const MIN_REFERENCE_WORD_LENGTH = 3;
const REPAIRED_CONFIDENCE_FACTOR = 0.6;
const RANK_WEIGHTS = {isPersonal: 1, isVerbatim: 2};

function normalizeText(text) {
  return text.toLowerCase().replace(LABEL_PATTERN, ' ').replace(/ ?@ ?/g, '@');
}

function repairPunctuation(text) {
  return text.replace(MISREAD_AT_SIGN_PATTERN, '$1@').replace(MISSING_DOT_PATTERN, '$1.');
}

/** Small print confuses i, l and 1. A domain that starts with a word of the card follows it. */
function repairDomain(email, referenceWords) {
  const [mailbox, domain] = email.split('@');
  const matchingWords = referenceWords.filter(word =>
    foldLookalikes(domain).startsWith(foldLookalikes(word)),
  );
  if (matchingWords.length === 0 || matchingWords.some(word => domain.startsWith(word))) {
    return email;
  }
  const [word] = matchingWords;
  return `${mailbox}@${word}${domain.slice(word.length)}`;
}

function getReferenceWords(lines) {
  return lines
    .filter(line => !isContactText(line.text))
    .flatMap(line => [...line.text.toLowerCase().split(' '), ...splitWords(line.text)])
    .filter(word => word.length >= MIN_REFERENCE_WORD_LENGTH);
}

function findCandidates(line, referenceWords) {
  const text = normalizeText(line.text);
  return (repairPunctuation(text).match(EMAIL_PATTERN) ?? []).map(email => {
    const value = repairDomain(email, referenceWords);
    const isPersonal = !ROLE_MAILBOXES.has(splitWords(value)[0]);
    return {
      value,
      confidence: line.confidence * (text.includes(value) ? 1 : REPAIRED_CONFIDENCE_FACTOR),
      score: sumEvidence(RANK_WEIGHTS, {isPersonal, isVerbatim: text.includes(email)}),
    };
  });
}

/** Returns `{value, confidence}` for the card's email, a personal one if any, or null. */
export function findEmail(lines) {
  const referenceWords = getReferenceWords(lines);
  return selectBestCandidate(lines.flatMap(line => findCandidates(line, referenceWords)));
}
