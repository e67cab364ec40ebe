// Text that already has apostrophes before such a character gets one more, so that
// `unescapeFormula` is the exact inverse.
const FORMULA_PATTERN = /^'*[=+\-@\t\r\uFF1D\uFF0B\uFF0D\uFF20]/;

/** Returns `text` in a form that a spreadsheet does not evaluate. */
export function escapeFormula(text) {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
