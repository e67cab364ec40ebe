import {createHash} from 'node:crypto';

/** Returns the SHA-256 digest of `text`. It is for random tokens and lookup keys, not passwords. */
export function hashText(text) {
  return createHash('sha256').update(text).digest('base64url');
}
