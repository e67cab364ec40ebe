import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import Papa from 'papaparse';
import {ImportFileError} from './ImportFileError.js';

// With more candidates, a short Windows-1252 file is taken for another code page: Zoë becomes Zoл.
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];

function decodeText(bytes) {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: Math.max(1, bytes.length),
  });
  if (!encoding) {
    throw new ImportFileError(
      'This file holds characters that are not text. Choose a CSV or Excel (.xlsx) file, or save it again as one.',
    );
  }
  return iconv.decode(bytes, encoding);
}

/** Returns the rows of the delimited text in `bytes`, including the empty ones. */
export function readCsv(bytes) {
  const text = decodeText(bytes);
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
