import {MAX_IMPORT_ROW_COUNT, removeInvisibleCharacters} from '@sunward/domain';
import {unescapeFormula} from '../../export/formulaEscaping.js';
import {findHeaderField} from './headerFields.js';
import {ImportFileError} from './ImportFileError.js';
import {readSheets} from './readSheets.js';
import {replaceCells} from './replaceCells.js';

const MAX_COLUMN_COUNT = 1000;
const HEADER_SEARCH_ROW_COUNT = 30;
const EMAIL_OR_PHONE_PATTERN = /^([^\s@]+@[^\s@]+|\+?[\d ()-]{8,})$/;
// Some programs write ="0800" to keep a spreadsheet from reading the text as a number.
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

function cleanCell(cell) {
  if (typeof cell === 'number') return cell;
  if (removeInvisibleCharacters(cell).trim() === '') return '';
  return unescapeFormula(cell.trim().replace(TEXT_FORMULA_PATTERN, '$1'));
}

const countValues = ({cells}) => cells.filter(cell => cell !== '').length;
const hasContactValue = ({cells}) => cells.some(cell => EMAIL_OR_PHONE_PATTERN.test(cell));
const countKnownHeaders = ({cells}) => new Set(cells.map(findHeaderField).filter(Boolean)).size;

function listFilledRows(sheet) {
  const rows = [];
  replaceCells(sheet.rows, cleanCell).forEach((cells, index) => {
    const row = {rowNumber: index + 1, cells};
    if (countValues(row) > 0) rows.push(row);
  });
  return rows;
}

/** Returns the row near the top that names the most fields, if it names at least two. */
function findKnownHeaderRow(rows) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).filter(row => !hasContactValue(row));
  const counts = candidates.map(countKnownHeaders);
  return candidates[counts.indexOf(Math.max(2, ...counts))];
}

/** Returns the first row with several values, unless it is already a lead. */
function findUnknownHeaderRow(rows) {
  const row = rows.find(candidate => countValues(candidate) > 1);
  if (!row) {
    throw new ImportFileError(
      `Row ${rows[0].rowNumber} and the rows below it have one column, and a lead needs a name and a phone or email. Remove any title above the headings, or save the file as .xlsx.`,
    );
  }
  return hasContactValue(row) ? null : row;
}

function listDataRows(rows, headerRow) {
  if (!headerRow) return rows;
  const isRepeatedHeader = ({cells}) =>
    cells.every((cell, index) => cell === headerRow.cells[index]);
  return rows.filter(row => row.rowNumber > headerRow.rowNumber && !isRepeatedHeader(row));
}

function getCommonCellCount(rows) {
  const cellCounts = rows.map(row => row.cells.length).sort((left, right) => left - right);
  return cellCounts[Math.floor((cellCounts.length - 1) / 2)];
}

function assertSize(rowCount, columnCount) {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new ImportFileError(
      `This file has ${rowCount.toLocaleString('en')} rows. Split it into files of at most ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')}.`,
      {isTooLarge: true},
    );
  }
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new ImportFileError(
      `This file has more than ${MAX_COLUMN_COUNT.toLocaleString('en')} columns. Remove those you do not need.`,
      {isTooLarge: true},
    );
  }
}

/**
 * Resolves with the table of leads in the file `bytes`: its `headers`, and its non-empty `rows` as
 * `{rowNumber, cells}`, numbered as a spreadsheet shows them.
 */
export async function readTable(bytes, {codePage}) {
  const sheets = (await readSheets(bytes, codePage))
    .map(sheet => ({...sheet, rows: listFilledRows(sheet)}))
    .filter(sheet => sheet.rows.length > 0);
  if (sheets.length === 0) throw new ImportFileError('This file is empty');

  const sheet = sheets.find(({rows}) => findKnownHeaderRow(rows)) ?? sheets[0];
  const headerRow = findKnownHeaderRow(sheet.rows) ?? findUnknownHeaderRow(sheet.rows);
  const rows = listDataRows(sheet.rows, headerRow);
  if (rows.length === 0) throw new ImportFileError('This file has headings but no leads');

  const commonCellCount = getCommonCellCount(rows);
  const columnCount = headerRow?.cells.length ?? commonCellCount;
  assertSize(rows.length, columnCount);
  return {
    sheetName: sheet.name,
    codePage: sheet.codePage,
    skippedSheets: sheets.filter(other => other !== sheet).map(other => other.name),
    headerRowNumber: headerRow?.rowNumber ?? null,
    headers: Array.from({length: columnCount}, (_value, index) =>
      String(headerRow?.cells[index] || `Column ${index + 1}`),
    ),
    // Some programs end every row, but not the header, with a delimiter.
    maxCellCount: Math.max(columnCount, commonCellCount),
    rows,
  };
}
