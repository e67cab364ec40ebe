import {FieldValidationError} from '@sunward/domain';
import {hashText} from '../services/hashing.js';

const IDEMPOTENCY_KEY_PATTERN = /^[\x21-\x7E]{1,200}$/;

function hashRequest({method, originalUrl, body}) {
  try {
    return hashText(JSON.stringify([method, originalUrl, body]));
  } catch (error) {
    // JSON.parse accepts a nesting depth at which JSON.stringify overflows the stack.
    if (!(error instanceof RangeError)) throw error;
    throw new FieldValidationError({body: 'Send JSON with fewer levels of nesting'});
  }
}

/** Returns `{key, requestHash}` for a request with an Idempotency-Key, otherwise undefined. */
export function getIdempotency(request) {
  const key = request.get('Idempotency-Key');
  if (key === undefined) return undefined;
  if (!IDEMPOTENCY_KEY_PATTERN.test(key)) {
    throw new FieldValidationError({'Idempotency-Key': 'Use 1 to 200 visible ASCII characters'});
  }
  return {key, requestHash: hashRequest(request)};
}
