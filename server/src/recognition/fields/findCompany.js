import {selectBestCandidate, sumEvidence} from './candidates.js';
import {findDomainLabels, getMailbox, matchesDomainLabel} from './domains.js';
import {findLineBelow, findLineToRight, getRelativeHeight} from './layout.js';
import {
  hasBusinessWord,
  hasLegalForm,
  isAddressText,
  isContactText,
  isJobTitle,
} from './lineKinds.js';
import {BUSINESS_WORDS, LEGAL_FORM_WORDS} from './vocabulary.js';
import {splitWords} from './words.js';

const EVIDENCE_WEIGHTS = {
  hasLegalForm: 0.5,
  matchesDomain: 0.4,
  matchesMailbox: 0.25,
  hasBusinessWord: 0.3,
  hasSeveralWords: 0.1,
  isDescription: -0.4,
  isGeneric: -0.5,
};
const RELATIVE_HEIGHT_WEIGHT = 0.4;
const MIN_SCORE = 0.38;
const MAX_WORD_COUNT = 6;
const MIN_LETTER_COUNT = 3;
const MIN_CONTINUATION_HEIGHT_RATIO = 0.5;

function isGenericWord(word) {
  return BUSINESS_WORDS.has(word) || LEGAL_FORM_WORDS.has(word);
}

/** Restores a space that recognition dropped before a generic word. "SunPeak" stays whole. */
function restoreSpaces(text) {
  return text.replace(/(?<=\p{Ll})\p{Lu}\p{Ll}+/gu, word =>
    isGenericWord(word.toLowerCase()) ? ` ${word}` : word,
  );
}

function canBeCompany({text}) {
  const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
  return (
    letterCount >= MIN_LETTER_COUNT &&
    !text.startsWith('(') &&
    !isContactText(text) &&
    !isAddressText(text) &&
    !isJobTitle(text)
  );
}

/** Returns the line beside or under `line` that completes it, as "Motors" completes "Redgum". */
function findContinuation(lines, line) {
  if (hasLegalForm(line.text)) return undefined;
  return [findLineToRight(lines, line), findLineBelow(lines, line)].find(
    other =>
      other !== undefined &&
      isGenericWord(splitWords(other.text)[0]) &&
      other.height >= line.height * MIN_CONTINUATION_HEIGHT_RATIO,
  );
}

function mergeContinuations(lines) {
  const continuations = lines.map(line => findContinuation(lines, line));
  return lines.flatMap((line, index) => {
    const continuation = continuations[index];
    if (continuations.includes(line)) return [];
    if (!continuation) return [line];
    const confidence = Math.min(line.confidence, continuation.confidence);
    return [{...line, text: `${line.text} ${continuation.text}`, confidence}];
  });
}

function collectEvidence(text, {domainLabels, mailbox}) {
  const words = splitWords(text);
  const matchesDomain = domainLabels.some(label => matchesDomainLabel(text, label));
  return {
    matchesDomain,
    // A small business often has its name as the mailbox at a public provider.
    matchesMailbox: !matchesDomain && matchesDomainLabel(text, mailbox),
    hasLegalForm: hasLegalForm(text),
    hasBusinessWord: hasBusinessWord(text),
    hasSeveralWords: words.length > 1,
    isDescription: words.length > MAX_WORD_COUNT && !hasLegalForm(text),
    isGeneric: words.every(isGenericWord) && !matchesDomain,
  };
}

/** Returns `{value, confidence}` for the card's company, or null. It is never `nameLine`. */
export function findCompany(lines, {email, nameLine}) {
  const context = {
    domainLabels: findDomainLabels(lines),
    mailbox: getMailbox(email),
  };
  const eligibleLines = lines.filter(line => line !== nameLine && canBeCompany(line));
  const candidates = mergeContinuations(eligibleLines).map(line => {
    const evidenceScore = sumEvidence(EVIDENCE_WEIGHTS, collectEvidence(line.text, context));
    const heightScore = RELATIVE_HEIGHT_WEIGHT * getRelativeHeight(lines, line);
    // Stylised logos are often misread, so a legible repetition of the name ranks higher.
    const score = (evidenceScore + heightScore) * line.confidence;
    return {
      value: restoreSpaces(line.text).replace(/[,;:]$/, ''),
      confidence: Math.min(score, line.confidence),
      score,
    };
  });
  return selectBestCandidate(candidates.filter(candidate => candidate.score >= MIN_SCORE));
}
