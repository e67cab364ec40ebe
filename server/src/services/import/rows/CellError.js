const MAX_EXCERPT_LENGTH = 60;

/** Returns the start of `value` as one line of text that PostgreSQL can store. */
export function formatExcerpt(value) {
  const text = String(value);
  const excerpt =
    text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH - 1)}…` : text;
  return excerpt.replace(/[\s\0]+/g, ' ').toWellFormed();
}

/** A cell that cannot be read. `message` is for the user: the cause and the fix. */
export class CellError extends Error {}
