import {parseDecimal} from '@sunward/domain';
import {CellError} from './CellError.js';

const UNIT_PATTERN = /kwp?$/i;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNREADABLE_MESSAGE = 'Write a size in kW, like 6.6';

// NFKC turns the full-width digits of an East Asian keyboard into ASCII.
const extractNumberText = text => text.normalize('NFKC').replace(UNIT_PATTERN, '').trim();

/** Returns the decimal separator that `cell` proves, 'ambiguous' for a "6,600", or null. */
export function getDecimalEvidence(cell) {
  if (typeof cell === 'number') return null;
  const text = extractNumberText(cell);
  if (SINGLE_GROUP_PATTERN.test(text)) return 'ambiguous';
  return text.match(/^[\d., ]*([.,])\d+$/)?.[1] ?? null;
}

/** Returns `cell` in kW. `decimalSeparator` decides a "6,600", which is refused when it is null. */
export function readSizeCell(cell, {decimalSeparator}) {
  if (typeof cell === 'number') return cell;
  const evidence = getDecimalEvidence(cell);
  if (evidence === 'ambiguous' && !decimalSeparator) {
    throw new CellError(`The column mixes decimal points and commas. ${UNREADABLE_MESSAGE}`);
  }
  const size = parseDecimal(
    extractNumberText(cell),
    evidence === 'ambiguous' ? decimalSeparator : evidence,
  );
  if (size === null) throw new CellError(UNREADABLE_MESSAGE);
  return size;
}
