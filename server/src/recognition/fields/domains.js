import {PUBLIC_DOMAIN_LABELS} from './vocabulary.js';
import {foldLookalikes, getInitials, joinWords, splitWords} from './words.js';

const DOMAIN_LABEL_PATTERN = /(?:@ ?|www\.)([a-z0-9-]+)\.|\b([a-z0-9-]+)\.(?:com|net|org)\b/g;
const MIN_MATCH_LENGTH = 3;
const MIN_SUBSTRING_LENGTH = 5;

/** Returns the letters and digits before the @ of `email`, or '' without an email. */
export function getMailbox(email) {
  return email ? joinWords(email.split('@')[0]) : '';
}

/** Returns the first label of each email or website domain in `lines`, except public ones. */
export function findDomainLabels(lines) {
  return lines
    .flatMap(line => [...line.text.toLowerCase().matchAll(DOMAIN_LABEL_PATTERN)])
    .map(match => joinWords(match[1] ?? match[2]))
    .filter(label => label.length >= MIN_MATCH_LENGTH && !PUBLIC_DOMAIN_LABELS.has(label));
}

/** Returns whether the domain `label` spells `text`, its beginning or its initials. */
export function matchesDomainLabel(text, label) {
  const foldedLabel = foldLookalikes(label);
  const words = splitWords(text).map(foldLookalikes);
  const joinedText = words.join('');
  if (Math.min(joinedText.length, label.length) < MIN_MATCH_LENGTH) return false;
  const initials = getInitials(words.filter(word => word.length >= MIN_MATCH_LENGTH));
  return (
    (joinedText.length >= MIN_SUBSTRING_LENGTH && foldedLabel.includes(joinedText)) ||
    joinedText.startsWith(foldedLabel) ||
    (words[0].length >= MIN_MATCH_LENGTH && foldedLabel.startsWith(words[0])) ||
    initials === foldedLabel
  );
}
