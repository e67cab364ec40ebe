import {unzipSync} from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import {ImportFileError} from './ImportFileError.js';
import {replaceCells} from './replaceCells.js';

const MAX_EXPANDED_MEGABYTE_COUNT = 60;

/** The reader inflates an entry into a buffer of its declared size, so the sum bounds memory. */
function assertExpandedSize(bytes) {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({originalSize}) {
      byteCount += originalSize;
      return false;
    },
  });
  if (byteCount > MAX_EXPANDED_MEGABYTE_COUNT * 1024 * 1024) {
    throw new ImportFileError(
      `This workbook holds more than ${MAX_EXPANDED_MEGABYTE_COUNT} MB once unpacked. Save the sheet with your leads as CSV, or split it.`,
      {isTooLarge: true},
    );
  }
}

/** A date cell has no time zone: the reader puts its wall-clock time in the UTC fields. */
function formatDateCell(date) {
  const roundedDate = new Date(Math.round(date.getTime() / 1000) * 1000);
  return roundedDate.toISOString().slice(0, 19).replace('T', ' ').replace(' 00:00:00', '');
}

function convertCell(value) {
  if (value instanceof Date) return formatDateCell(value);
  return typeof value === 'number' ? value : String(value ?? '');
}

/** Resolves with the `{name, rows}` of each sheet of the xlsx file in `bytes`. */
export async function readWorkbook(bytes) {
  try {
    assertExpandedSize(bytes);
    const sheets = await readExcelFile(new Blob([bytes]));
    return sheets.map(({sheet, data}) => ({name: sheet, rows: replaceCells(data, convertCell)}));
  } catch (error) {
    if (error instanceof ImportFileError) throw error;
    throw new ImportFileError('This workbook is damaged. Save it again as .xlsx or CSV.', {
      cause: error,
    });
  }
}
