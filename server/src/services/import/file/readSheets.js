import {fileTypeFromBuffer} from 'file-type';
import {ImportFileError} from './ImportFileError.js';
import {readCsv} from './readCsv.js';
import {readWorkbook} from './readWorkbook.js';

// Other signatures are so short that a CSV file can start with them.
const REFUSALS_BY_EXTENSION = {
  cfb: 'This is an old (.xls) or password-protected workbook. Save it as .xlsx or CSV, without a password.',
  ods: 'This is an OpenDocument spreadsheet. Save it as .xlsx or CSV.',
  zip: 'This is a ZIP archive or a damaged workbook. Choose a CSV or Excel (.xlsx) file.',
  pdf: 'This is not a CSV or Excel (.xlsx) file',
};

/** Resolves with the `{name, rows, codePage?}` of each sheet in `bytes`. A cell is a string or a number. */
export async function readSheets(bytes, regionalCodePage) {
  const extension = (await fileTypeFromBuffer(bytes))?.ext;
  if (extension in REFUSALS_BY_EXTENSION) {
    throw new ImportFileError(REFUSALS_BY_EXTENSION[extension]);
  }
  if (extension === 'xlsx' || extension === 'xlsm') return readWorkbook(bytes);
  return [{name: null, ...readCsv(bytes, regionalCodePage)}];
}
