import {FieldValidationError} from '@sunward/domain';

export const MAX_CURSOR_LENGTH = 2000;

const INVALID_CURSOR_ERRORS = {cursor: 'Use a cursor from an earlier response'};

export function encodeCursor(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Returns the value encoded in `text`, or throws a 400 unless `isValidValue(value)` holds. */
export function decodeCursor(text, isValidValue) {
  let value;
  try {
    value = JSON.parse(Buffer.from(text, 'base64url').toString());
  } catch {
    throw new FieldValidationError(INVALID_CURSOR_ERRORS);
  }
  if (value === null || !isValidValue(value)) throw new FieldValidationError(INVALID_CURSOR_ERRORS);
  return value;
}
