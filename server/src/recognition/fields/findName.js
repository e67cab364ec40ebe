import {selectBestCandidate, sumEvidence} from './candidates.js';
import {findDomainLabels, getMailbox, matchesDomainLabel} from './domains.js';
import {findLineBelow} from './layout.js';
import {isJobTitle, repeatsLogo} from './lineKinds.js';
import {parseName} from './parseName.js';
import {getInitials, splitWords} from './words.js';

const EVIDENCE_WEIGHTS = {
  hasNameShape: 0.2,
  matchesMailbox: 0.4,
  hasJobTitle: 0.4,
  initialsStartMailbox: 0.2,
  hasHonorific: 0.3,
  hasInitial: 0.2,
  isTitleCase: 0.15,
  isShort: 0.05,
  // Particles such as "de" are also the prepositions of descriptions.
  hasParticle: -0.05,
  matchesDomain: -0.15,
  repeatsLogo: -0.15,
  isUnspaced: -0.2,
  resemblesAddress: -0.3,
  isSingleWord: -0.35,
};
// The shape alone is below this, so that the slogan on a shop's card does not become a name.
const MIN_SCORE = 0.33;
const MAX_SHORT_WORD_COUNT = 3;
const MIN_MAILBOX_WORD_LENGTH = 3;

function compareWithMailbox(name, mailbox) {
  const words = splitWords(name);
  return {
    matchesMailbox: words.some(
      word => word.length >= MIN_MAILBOX_WORD_LENGTH && mailbox.includes(word),
    ),
    initialsStartMailbox: mailbox.startsWith(getInitials(words)),
  };
}

function hasJobTitleBelow(lines, line) {
  const lineBelow = findLineBelow(lines, line);
  return lineBelow !== undefined && isJobTitle(lineBelow.text);
}

/** Returns `{value, confidence, line}` for the card's person, or null when it names none. */
export function findName(lines, email) {
  const domainLabels = findDomainLabels(lines);
  const candidates = lines.flatMap(line => {
    const name = parseName(line.text);
    if (!name) return [];
    const score = sumEvidence(EVIDENCE_WEIGHTS, {
      ...name,
      hasNameShape: true,
      isShort: name.value.split(' ').length <= MAX_SHORT_WORD_COUNT,
      ...compareWithMailbox(name.value, getMailbox(email)),
      repeatsLogo: repeatsLogo(lines, line),
      hasJobTitle: name.hasInlineJobTitle || hasJobTitleBelow(lines, line),
      matchesDomain: domainLabels.some(label => matchesDomainLabel(name.value, label)),
    });
    return [{value: name.value, confidence: Math.min(score, 1) * line.confidence, score, line}];
  });
  return selectBestCandidate(candidates.filter(candidate => candidate.score >= MIN_SCORE));
}
