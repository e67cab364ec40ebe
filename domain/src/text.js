// Soft hyphen, zero-width and direction marks, variation selectors and the byte order mark.
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|[\uFE00-\uFE0F]/g;

/** Returns `text` without the invisible characters that pasting from other apps adds. */
export function removeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

/** Returns `email` in the form in which two addresses are compared. */
export function normalizeEmail(email) {
  return removeInvisibleCharacters(email).trim().toLowerCase();
}
