import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import Papa from 'papaparse';
import {ImportFileError} from './ImportFileError.js';

const UNICODE_ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be'];

/** A list of names is too little text to tell code pages apart, so only one is a candidate. */
function detectEncoding(bytes, regionalCodePage) {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: [...UNICODE_ENCODINGS, regionalCodePage],
    maxBytes: Math.max(1, bytes.length),
  });
  if (!encoding) {
    throw new ImportFileError(
      'This file holds characters that are not text. Choose a CSV or Excel (.xlsx) file, or save it again as one.',
    );
  }
  return encoding;
}

/**
 * Returns the `rows` of the delimited text in `bytes`, including the empty ones, and the name of its
 * `codePage`, which is null for Unicode.
 */
export function readCsv(bytes, regionalCodePage) {
  const encoding = detectEncoding(bytes, regionalCodePage);
  const text = iconv.decode(bytes, encoding);
  // Empty rows mislead the parser's choice of delimiter, but the row numbers must count them.
  const {delimiter, linebreak} = Papa.parse(text, {preview: 1, skipEmptyLines: 'greedy'}).meta;
  // Splitting CRLF at its LF also reads a file with mixed line ends. Cells are trimmed later.
  const {data, errors} = Papa.parse(text, {delimiter, newline: linebreak.at(-1)});
  if (errors.length > 0) {
    throw new ImportFileError(
      `Row ${errors[0].row + 1} has a quotation mark (") without its pair. Remove it, or save the file again from a spreadsheet.`,
    );
  }
  return {rows: data, codePage: /^utf/i.test(encoding) ? null : encoding};
}
