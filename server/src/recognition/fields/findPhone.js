import {normalizePhone} from '@sunward/domain';
import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {selectBestCandidate, sumEvidence} from './candidates.js';
import {groupIntoRows} from './layout.js';

const DIGIT_SEQUENCE_PATTERN = /(?:\+ ?)?\(?\d(?:[ ().-]{0,3}\d){6,}(?<!\(\d+)/g;
const MOBILE_LABEL_PATTERN = /\b(?:mob|cel|m[oó]vil|handy|whats)[^\d]*$|\b[mc]\W*$/i;
const PHONE_LABEL_PATTERN = /\b(?:tel|ph|fone|call|direct|office|voice)[^\d]*$|\b[tpod]\W*$/i;
const FAX_LABEL_PATTERN = /(?:fax|facsimile|\bf)(?: no)?\W*$/i;
const SHARED_LINE_LABEL_PATTERN = /(?:tel|ph|phone|fone)\.? ?[/&] ?fax\W*$/i;
const IDENTIFIER_LABEL_PATTERN =
  /\b(?:abn|acn|cep|cnpj|gst|iso|lic|licen[cs]e|reg|vat|zip|box)(?:\W*no)?\W*$/i;
const MAX_DIGIT_COUNT = 15;
const RANK_WEIGHTS = {isMobile: 4, isValid: 3, isLabelledPartialNumber: 2};
const INVALID_CONFIDENCE_FACTOR = 0.5;

function countDigits(text) {
  return text.replace(/\D/g, '').length;
}

function parsePhone(text, regions) {
  const phone = normalizePhone(text, regions);
  return phone ? parsePhoneNumberFromString(phone) : undefined;
}

/** Returns the numbers that `sequence` lists with only spaces or dashes between them. */
function splitSequence(sequence, regions) {
  if (countDigits(sequence) <= MAX_DIGIT_COUNT) return [sequence];
  const firstNumber = [...sequence.matchAll(/\d(?=[ -])/g)]
    .map(match => sequence.slice(0, match.index + 1))
    .findLast(prefix => parsePhone(prefix, regions)?.isValid());
  if (!firstNumber) return [];
  return [firstNumber, ...findNumbers(sequence.slice(firstNumber.length), regions)];
}

function findNumbers(text, regions) {
  const sequences = text.match(DIGIT_SEQUENCE_PATTERN) ?? [];
  return sequences.flatMap(sequence => splitSequence(sequence, regions));
}

function isExcludedLabel(label) {
  const isFax = FAX_LABEL_PATTERN.test(label) && !SHARED_LINE_LABEL_PATTERN.test(label);
  return isFax || IDENTIFIER_LABEL_PATTERN.test(label);
}

function createCandidate({text, label, line}, regions) {
  const phoneNumber = parsePhone(text, regions);
  const isValid = Boolean(phoneNumber?.isValid());
  const evidence = {
    isValid,
    isMobile: MOBILE_LABEL_PATTERN.test(label) || phoneNumber?.getType() === 'MOBILE',
    isLabelledPartialNumber: !isValid && PHONE_LABEL_PATTERN.test(label),
  };
  // Prefixing a country code to a number printed without its area code would corrupt it.
  const isComplete = isValid || (phoneNumber !== undefined && text.startsWith('+'));
  // Among incomplete numbers, the longest lacks the fewest digits.
  const completeness = isValid ? 1 : countDigits(text) / (MAX_DIGIT_COUNT + 1);
  return {
    value: isComplete ? phoneNumber.number : text,
    confidence: line.confidence * (isValid ? 1 : INVALID_CONFIDENCE_FACTOR),
    score: sumEvidence(RANK_WEIGHTS, evidence) + completeness,
  };
}

/** A label that stands apart from its number is recognised as a line of its own. */
function findLabelledNumbers(row, regions) {
  return row.flatMap((line, lineIndex) =>
    findNumbers(line.text, regions).map(text => ({
      text,
      line,
      label: `${row[lineIndex - 1]?.text ?? ''} ${line.text.slice(0, line.text.indexOf(text))}`,
    })),
  );
}

/**
 * Returns `{value, confidence}` for the card's phone, a mobile if any and never a fax, or null.
 * `value` is in E.164 when it is valid in one of `regions` or has a country code.
 */
export function findPhone(lines, regions) {
  return selectBestCandidate(
    groupIntoRows(lines)
      .flatMap(row => findLabelledNumbers(row, regions))
      .filter(({label}) => !isExcludedLabel(label))
      .map(number => createCandidate(number, regions)),
  );
}
