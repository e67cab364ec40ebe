import {formatExcerpt} from './CellError.js';
import {getDateOrderEvidence} from './dateCells.js';
import {getDecimalEvidence} from './sizeCells.js';

const DATE_CONVENTION = {
  name: 'dateOrder',
  getEvidence: getDateOrderEvidence,
  descriptions: {dayFirst: 'day first', monthFirst: 'month first'},
};
const DECIMAL_CONVENTION = {
  name: 'decimalSeparator',
  getEvidence: getDecimalEvidence,
  descriptions: {'.': 'with a decimal point', ',': 'with a decimal comma'},
};
const CONVENTIONS_BY_FIELD = {
  nextFollowUpAt: DATE_CONVENTION,
  createdAt: DATE_CONVENTION,
  systemSizeKw: DECIMAL_CONVENTION,
};

/** Returns a map from each kind of evidence in the column to its first `{rowNumber, value}`. */
function collectEvidence(rows, columnIndex, getEvidence) {
  const examples = new Map();
  for (const {rowNumber, cells} of rows) {
    const cell = cells[columnIndex] ?? '';
    const evidence = getEvidence(cell);
    if (evidence && !examples.has(evidence)) {
      examples.set(evidence, {rowNumber, value: formatExcerpt(cell)});
    }
  }
  return examples;
}

const formatExample = ({rowNumber, value}) => `“${value}” in row ${rowNumber}`;

/**
 * Returns the `options` with which the column's ambiguous values are read, and the `rule` that
 * tells the user so, if it has any. The column's other values decide; without any, the region does.
 */
export function resolveColumnConvention(rows, {index, field}, regionalFormats) {
  if (!CONVENTIONS_BY_FIELD[field]) return {options: {}, rule: null};
  const {name, getEvidence, descriptions} = CONVENTIONS_BY_FIELD[field];
  const examples = collectEvidence(rows, index, getEvidence);
  const ambiguousExample = examples.get('ambiguous');
  if (!ambiguousExample) return {options: {}, rule: null};

  examples.delete('ambiguous');
  const proofs = [...examples.values()].map(formatExample);
  const subject = `“${ambiguousExample.value}”`;
  if (proofs.length > 1) {
    const rule = `Rows with a value like ${subject} will fail, because ${proofs.join(' and ')} are written differently.`;
    return {options: {[name]: null}, rule};
  }
  const [convention = regionalFormats[name]] = examples.keys();
  const reason = proofs[0] ? `like ${proofs[0]}` : `as is usual in ${regionalFormats.regionName}`;
  return {
    options: {[name]: convention},
    rule: `${subject} is read ${descriptions[convention]}, ${reason}.`,
  };
}
