import {getColumnMappingError} from '@sunward/domain';
import {suggestColumnMapping} from './file/headerFields.js';
import {ImportFileError} from './file/ImportFileError.js';
import {readTable} from './file/readTable.js';
import {encodeBatches} from './rowBatches.js';
import {formatExcerpt} from './rows/CellError.js';
import {resolveColumnConvention} from './rows/columnConventions.js';
import {readLeadRow} from './rows/readLeadRow.js';
import {getRegionalFormats} from './rows/regionalFormats.js';

const SAMPLE_VALUE_COUNT = 3;
const PREVIEW_ROW_COUNT = 5;

function describeColumn({headers, rows}, index) {
  const values = rows.map(row => row.cells[index] ?? '').filter(cell => cell !== '');
  return {
    index,
    header: formatExcerpt(headers[index]),
    valueCount: values.length,
    sampleValues: values.slice(0, SAMPLE_VALUE_COUNT).map(formatExcerpt),
  };
}

/** A file does not name its code page, so the user gets a value by which to check it. */
function listCodePageRules({codePage, headers, rows}, {regionName}) {
  const isNonAscii = cell => /\P{ASCII}/u.test(cell);
  const row = codePage && rows.find(({cells}) => cells.some(isNonAscii));
  if (!row) return [];
  const index = row.cells.findIndex(isNonAscii);
  const rule = `“${formatExcerpt(row.cells[index])}” in row ${row.rowNumber} is read as ${codePage}, as is usual in ${regionName}. If its letters are wrong, save the file as “CSV UTF-8”.`;
  return [{header: formatExcerpt(headers[index] ?? headers.at(-1)), rule}];
}

/** Resolves with the file's `summary`, as a preview shows it, and its `rows` with their `layout`. */
async function analyzeFile(bytes, {columnMapping: chosenMapping, region, timeZone}) {
  const regionalFormats = getRegionalFormats(region);
  const table = await readTable(bytes, regionalFormats);
  const {rows, headers, maxCellCount, sheetName, skippedSheets, headerRowNumber} = table;
  if (chosenMapping && chosenMapping.length !== headers.length) {
    throw new ImportFileError(`Send one entry for each of the file’s ${headers.length} columns`, {
      fieldName: 'columnMapping',
    });
  }
  const columns = headers.map((_header, index) => describeColumn(table, index));
  const columnMapping = chosenMapping ?? suggestColumnMapping(columns);
  const {monthsByName} = regionalFormats;
  const mappedColumns = columns
    .map(({index, header}) => ({index, header, field: columnMapping[index]}))
    .filter(column => column.field)
    .map(column => {
      const {options, rule} = resolveColumnConvention(rows, column, regionalFormats);
      return {...column, rule, options: {region, timeZone, monthsByName, ...options}};
    });

  const summary = {
    sheetName,
    skippedSheets: skippedSheets.map(formatExcerpt),
    headerRowNumber,
    rowCount: rows.length,
    columns,
    columnMapping,
    skippedColumns: columns
      .filter(({index, valueCount}) => valueCount > 0 && !columnMapping[index])
      .map(column => column.header),
    readingRules: [
      ...listCodePageRules(table, regionalFormats),
      ...mappedColumns.filter(column => column.rule).map(({header, rule}) => ({header, rule})),
    ],
  };
  return {
    summary,
    rows,
    layout: {columns: mappedColumns, headerCount: headers.length, maxCellCount},
  };
}

/** Resolves with the summary of the file `bytes` and the results of its first rows. */
export async function previewLeadFile(bytes, options) {
  const {summary, rows, layout} = await analyzeFile(bytes, options);
  return {...summary, rows: rows.slice(0, PREVIEW_ROW_COUNT).map(row => readLeadRow(row, layout))};
}

/** Resolves with the summary of the file `bytes` and the results of all its rows as `batches`. */
export async function readLeadFile(bytes, options) {
  const {summary, rows, layout} = await analyzeFile(bytes, options);
  const mappingError = getColumnMappingError(summary.columnMapping);
  if (mappingError) {
    const headers = formatExcerpt(summary.columns.map(column => column.header).join(', '));
    throw new ImportFileError(`${mappingError}. The file’s columns are: ${headers}`, {
      fieldName: 'columnMapping',
    });
  }
  return {...summary, batches: encodeBatches(rows, row => readLeadRow(row, layout))};
}
