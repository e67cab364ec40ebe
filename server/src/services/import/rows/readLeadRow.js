import {
  createDateTimeField,
  FieldValidationError,
  getLeadName,
  IMPORT_FIELD_LABELS,
  LEAD_DEFAULTS,
  leadSchema,
  validateFields,
} from '@sunward/domain';
import {mixed} from 'yup';
import {CellError, formatExcerpt} from './CellError.js';
import {readDateCell} from './dateCells.js';
import {readSizeCell} from './sizeCells.js';
import {readFullNameCell, readPhoneCell, readPostcodeCell, readStatusCell} from './textCells.js';

// `readPhoneCell` validates the phone, which is the costliest step of a row.
const importedLeadSchema = leadSchema.shape({
  phone: mixed().nullable(),
  createdAt: createDateTimeField(),
});
const PLACEHOLDER_PATTERN = /^([-–—?]+|#?n\/?a|none|null|nil|nan|unknown|tb[acd])$/i;
// Google Contacts joins values with ":::". A comma between digit groups is not a separator.
const LIST_SEPARATOR_PATTERN = /:::|[;\n]| \/ |,(?!\d{3}(?:,|$)|\d*e\+|0+$)/i;

/** Each reader takes a cell and its column's options, and returns a value or throws CellError. */
const READERS_BY_FIELD = {
  fullName: readFullNameCell,
  phone: readPhoneCell,
  email: cell => String(cell).replace(/^mailto:|^[^<]*<|>$/gi, ''),
  postcode: readPostcodeCell,
  status: readStatusCell,
  systemSizeKw: readSizeCell,
  nextFollowUpAt: readDateCell,
  createdAt: readDateCell,
};
const CONTACT_FIELDS = ['phone', 'email'];
// In any other field, "None" or "Na" can be what the user means.
const FIELDS_WITH_PLACEHOLDERS = [
  ...CONTACT_FIELDS,
  'status',
  'systemSizeKw',
  'nextFollowUpAt',
  'createdAt',
];

/** Returns `{column, cell}` for each value that the row has for `field`. */
function listEntries(cells, columns, field) {
  const splitCell = cell =>
    CONTACT_FIELDS.includes(field)
      ? String(cell)
          .split(LIST_SEPARATOR_PATTERN)
          .map(part => part.trim())
      : [cell];
  const isPlaceholder = cell =>
    FIELDS_WITH_PLACEHOLDERS.includes(field) && PLACEHOLDER_PATTERN.test(cell);
  return columns
    .filter(column => column.field === field)
    .flatMap(column => splitCell(cells[column.index] ?? '').map(cell => ({column, cell})))
    .filter(({cell}) => cell !== '' && !isPlaceholder(cell));
}

function describeProblem(label, value, message) {
  return value ? `${label} “${formatExcerpt(value)}”: ${message}.` : `${message}.`;
}

/** Returns the notes: the note columns, then the phones and emails that have no field. */
function joinNotes(noteEntries, extraEntries) {
  const [firstNote, ...otherNotes] = noteEntries;
  const labelledLines = [...otherNotes, ...extraEntries].map(
    ({column, cell}) => `${column.header}: ${cell}`,
  );
  return [...(firstNote ? [firstNote.cell] : []), ...labelledLines].join('\n');
}

/** Returns the row's unvalidated `values`, and `problems` by field for the cells it cannot read. */
function readValues(cells, columns) {
  const values = {};
  const problems = {};
  const extraEntries = [];
  for (const field of new Set(columns.map(column => column.field))) {
    const entries = listEntries(cells, columns, field);
    if (entries.length === 0 || field === 'notes') continue;
    if (field === 'address') {
      values.address = entries.map(({cell}) => cell).join(', ');
      continue;
    }
    const [{column, cell}, ...otherEntries] = entries;
    extraEntries.push(...otherEntries.filter(entry => entry.cell !== cell));
    try {
      values[field] = READERS_BY_FIELD[field]?.(cell, column.options) ?? String(cell);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      problems[field] = describeProblem(column.header, String(cell), error.message);
    }
  }
  const notes = joinNotes(listEntries(cells, columns, 'notes'), extraEntries);
  return {values: {...LEAD_DEFAULTS, ...values, ...values.fullName, notes}, problems};
}

function findShiftedCells(cells, {headerCount, maxCellCount}) {
  const isShifted =
    cells.length > maxCellCount || cells.slice(headerCount).some(cell => cell !== '');
  return isShifted
    ? `This row has ${cells.length} values for ${headerCount} columns. Put quotation marks around a value that contains the separator.`
    : null;
}

/**
 * Returns `{rowNumber, name, lead}` for a valid row, otherwise `{rowNumber, name, message}`.
 * `layout.columns` holds the mapped columns as `{index, header, field, options}`.
 */
export function readLeadRow({rowNumber, cells}, layout) {
  const {values, problems} = readValues(cells, layout.columns);
  const row = {rowNumber, name: formatExcerpt(getLeadName(values))};
  const shiftMessage = findShiftedCells(cells, layout);
  if (shiftMessage) return {...row, message: shiftMessage};

  try {
    const lead = validateFields(importedLeadSchema, {...values, source: 'import'});
    if (Object.keys(problems).length === 0) return {...row, lead};
  } catch (error) {
    if (!(error instanceof FieldValidationError)) throw error;
    for (const [field, message] of Object.entries(error.fieldErrors)) {
      problems[field] ??= describeProblem(IMPORT_FIELD_LABELS[field], values[field], message);
    }
  }
  return {...row, message: Object.values(problems).join(' ')};
}
