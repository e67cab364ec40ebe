import {removeInvisibleCharacters} from './text.js';

const NEEDS_FOLDING_PATTERN = /['`\u0080-\uFFFF]/;
const PHONE_QUERY_PATTERN = /^[\s+().-]*\d[\d\s().-]*$/;
const SHORT_TERM_PATTERN = /^[a-z]{1,2}$/;
// Letters that Unicode decomposition leaves whole.
const LETTER_REPLACEMENTS = {ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i'};

/** Returns `text` in lower case, without accents and apostrophes. */
export function normalizeSearchText(text) {
  if (!NEEDS_FOLDING_PATTERN.test(text)) return text.toLowerCase();
  return removeInvisibleCharacters(text)
    .replace(/['`´‘’ʼ]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]|[ßæœøđłı]/g, character => LETTER_REPLACEMENTS[character] ?? '');
}

/**
 * Returns the terms that must all occur in a record's search text. A phone number is one term
 * without its trunk prefix, so that "0491 570" occurs in "+61491570156".
 */
export function parseSearchTerms(query) {
  const text = normalizeSearchText(query);
  if (PHONE_QUERY_PATTERN.test(text)) {
    return [
      text
        .replace('(0)', '')
        .replace(/\D/g, '')
        .replace(/^0+(?=\d)/, ''),
    ];
  }
  return text.split(/\s+/).filter(Boolean);
}

export function matchesSearchTerms(searchText, terms) {
  return terms.every(term => searchText.includes(term));
}

export function buildLeadSearchText({firstName, lastName, company, phone, email}) {
  return normalizeSearchText(
    `${firstName} ${lastName} ${company ?? ''} ${phone ?? ''} ${email ?? ''}`,
  );
}

/**
 * Returns the source of a regular expression that a lead's search text must match besides containing
 * `term`, or null. One or two letters must start a word: inside words they occur in most leads ("ma"
 * in "gmail"), and a trigram index cannot find them.
 */
export function buildWordStartPattern(term) {
  return SHORT_TERM_PATTERN.test(term) ? `(^|[ (&/.@_-])${term}` : null;
}
