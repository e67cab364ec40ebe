import bcrypt from 'bcrypt';

const BCRYPT_COST = 12;
// Well-formed, so that comparing against it takes as long as against a real hash.
const UNMATCHABLE_HASH = `$2b$${BCRYPT_COST}$${'.'.repeat(53)}`;

export function hashPassword(password) {
  return bcrypt.hash(password, BCRYPT_COST);
}

/** Returns whether `password` matches. The time taken does not reveal an absent `passwordHash`. */
export function verifyPassword(password, passwordHash) {
  return bcrypt.compare(password, passwordHash ?? UNMATCHABLE_HASH);
}
