// A grouped number never starts with 0, so "0.345" is a fraction in every locale.
const DECIMAL_PATTERNS = {
  '.': /^([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d*))?$/,
  ',': /^([1-9]\d{0,2}(?:\.\d{3})+|\d*)(?:,(\d*))?$/,
};

/**
 * Returns the digits of an unsigned decimal, or null when `text` is not one.
 * Both "8,990.50" and "8.990,50" parse; `decimalSeparator` decides an ambiguous "8,990".
 */
export function splitDecimal(text, decimalSeparator = '.') {
  const compactText = text.replace(/\s/g, '');
  if (!/\d/.test(compactText)) return null;
  const otherSeparator = decimalSeparator === ',' ? '.' : ',';
  const match =
    compactText.match(DECIMAL_PATTERNS[decimalSeparator === ',' ? ',' : '.']) ??
    compactText.match(DECIMAL_PATTERNS[otherSeparator]);
  if (!match) return null;
  return {integerDigits: match[1].replace(/\D/g, '') || '0', fractionDigits: match[2] ?? ''};
}

/** Returns the number that `text` spells, or null when it is not an unsigned decimal. */
export function parseDecimal(text, decimalSeparator) {
  const digits = splitDecimal(text, decimalSeparator);
  return digits && Number(`${digits.integerDigits}.${digits.fractionDigits}`);
}
