import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {ImportFileError} from './ImportFileError.js';

const BINARY_FILE_MESSAGE =
  'This file holds characters that are not text. Choose a CSV or Excel (.xlsx) file, or save it again as one.';

function decodeText(bytes) {
  const encoding = chardet.detect(bytes);
  if (!iconv.encodingExists(encoding)) {
    throw new ImportFileError('The text cannot be read. Save the file as “CSV UTF-8”.');
  }
  return iconv.decode(bytes, encoding);
}

/** Returns the rows of the delimited text in `bytes`, including the empty ones. */
export function readCsv(bytes) {
  const text = decodeText(bytes);
  if (text.includes('\0')) throw new ImportFileError(BINARY_FILE_MESSAGE);
  // Empty rows mislead the parser's choice of delimiter, but the row numbers must count them.
  const {delimiter, linebreak} = Papa.parse(text, {preview: 1, skipEmptyLines: 'greedy'}).meta;
  // Splitting CRLF at its LF also reads a file with mixed line ends. Cells are trimmed later.
  const {data, errors} = Papa.parse(text, {delimiter, newline: linebreak.at(-1)});
  if (errors.length > 0) {
    throw new ImportFileError(
      `Row ${errors[0].row + 1} has a quotation mark (") without its pair. Remove it, or save the file again from a spreadsheet.`,
    );
  }
  return data;
}
