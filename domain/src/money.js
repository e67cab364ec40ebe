import {splitDecimal} from './decimal.js';

export const MAX_MONEY_AMOUNT = 1_000_000_000_000;

// ISO 4217 exponents other than 2. A table keeps stored amounts independent of the runtime's ICU.
const CURRENCIES_BY_EXPONENT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
  3: 'BHD IQD JOD KWD LYD OMR TND'.split(' '),
};

/** Returns the number of decimal digits in the minor unit of `currency`. */
export function getCurrencyExponent(currency) {
  return [0, 3].find(exponent => CURRENCIES_BY_EXPONENT[exponent].includes(currency)) ?? 2;
}

/** Returns `text` in minor units, or null when it is not an amount that `currency` can hold. */
export function parseMoney(text, {currency, decimalSeparator}) {
  const digits = splitDecimal(text.trim().replace(/^[$€£¥₹]/, ''), decimalSeparator);
  const exponent = getCurrencyExponent(currency);
  if (!digits || digits.fractionDigits.length > exponent) return null;
  return Number(digits.integerDigits + digits.fractionDigits.padEnd(exponent, '0'));
}

export function toMajorUnits(amount, currency) {
  return amount / 10 ** getCurrencyExponent(currency);
}

/** Returns the number of fraction digits to show for `amount`: none for a whole amount. */
function getFractionDigitCount(amount, currency) {
  return Number.isInteger(toMajorUnits(amount, currency)) ? 0 : getCurrencyExponent(currency);
}

/** Returns `amount` as the editable text that `parseMoney` reads back. */
export function formatMoneyInput(amount, {currency, decimalSeparator = '.'}) {
  return toMajorUnits(amount, currency)
    .toFixed(getFractionDigitCount(amount, currency))
    .replace('.', decimalSeparator);
}

// Constructing an Intl.NumberFormat costs far more than using one.
const numberFormats = new Map();

/** Returns `amount`, in minor units, for display, such as "$8,990" or "$8,990.50". */
export function formatMoney(amount, {currency, locale}) {
  const digitCount = getFractionDigitCount(amount, currency);
  const cacheKey = `${locale} ${currency} ${digitCount}`;
  if (!numberFormats.has(cacheKey)) {
    numberFormats.set(
      cacheKey,
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }),
    );
  }
  return numberFormats.get(cacheKey).format(toMajorUnits(amount, currency));
}

/** Returns `amount`, in minor units, rounded to a whole major unit of `currency`. */
export function roundToMajorUnit(amount, currency) {
  const majorUnit = 10 ** getCurrencyExponent(currency);
  return Math.round(amount / majorUnit) * majorUnit;
}
