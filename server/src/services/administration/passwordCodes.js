import {normalizePasswordCode, PASSWORD_CODE_LIFETIME_HOURS} from '@sunward/domain';
import {addHours} from 'date-fns';
import {queryRow, queryRows} from '../../database/queries.js';
import {ForbiddenError} from '../../errors.js';
import {hashText} from '../hashing.js';
import {createRandomCode} from '../randomCodes.js';

// Without 0, 1, I, L and O, which are confused when read aloud. 12 characters give 59 bits.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GROUP_COUNT = 3;

const MATCHING_CODE_CONDITION = `users.id = password_codes.user_id AND users.email = $email
  AND code_hash = $codeHash AND expires_at > now()`;

function hashCode(code) {
  return hashText(normalizePasswordCode(code));
}

/** Replaces the password code of `user`, and returns `{code, expiresAt}`. Only its hash is stored. */
export async function issuePasswordCode(user) {
  if (!user.active) throw new ForbiddenError('Reactivate this person first');
  const code = createRandomCode(CODE_ALPHABET, GROUP_COUNT);
  const expiresAt = addHours(new Date(), PASSWORD_CODE_LIFETIME_HOURS).toISOString();
  await queryRows(
    `INSERT INTO password_codes (user_id, code_hash, expires_at)
     VALUES ($userId, $codeHash, $expiresAt)
     ON CONFLICT (user_id) DO UPDATE SET code_hash = $codeHash, expires_at = $expiresAt`,
    {bind: {userId: user.id, codeHash: hashCode(code), expiresAt}},
  );
  return {code, expiresAt};
}

export async function isValidPasswordCode({email, code}) {
  const row = await queryRow(
    `SELECT user_id FROM password_codes, users WHERE ${MATCHING_CODE_CONDITION}`,
    {bind: {email, codeHash: hashCode(code)}},
  );
  return row !== undefined;
}

/**
 * Deletes the code and stores `passwordHash` in one statement, so that only one of several
 * concurrent requests succeeds. Returns the user's id, or undefined if the code is not valid.
 */
export async function redeemPasswordCode({email, code, passwordHash}) {
  const user = await queryRow(
    `WITH redeemed AS (
       DELETE FROM password_codes USING users WHERE ${MATCHING_CODE_CONDITION} RETURNING user_id
     )
     UPDATE users SET password_hash = $passwordHash
     FROM redeemed WHERE users.id = redeemed.user_id RETURNING users.id`,
    {bind: {email, codeHash: hashCode(code), passwordHash}},
  );
  return user?.id;
}

export async function revokePasswordCode(userId, {transaction}) {
  await queryRows('DELETE FROM password_codes WHERE user_id = $userId', {
    bind: {userId},
    transaction,
  });
}
