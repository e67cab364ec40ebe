import {queryRow} from '../../database/queries.js';
import {ApiError} from '../../errors.js';

const isActiveAdministrator = user => user.active && user.isAdmin;

/**
 * Throws if setting `values` on `user` would leave no administrator who can sign in.
 * Administrators are in different teams, so the team lock does not order two such changes; the
 * advisory lock does, until `transaction` ends.
 */
export async function assertAdministratorRemains({transaction}, user, values) {
  if (!isActiveAdministrator(user) || isActiveAdministrator({...user, ...values})) return;
  await queryRow("SELECT pg_advisory_xact_lock(hashtext('administrators'))", {transaction});
  const otherAdministrator = await queryRow(
    `SELECT id FROM users
     WHERE is_admin AND active AND password_hash IS NOT NULL AND id <> $userId LIMIT 1`,
    {bind: {userId: user.id}, transaction},
  );
  if (!otherAdministrator) {
    throw new ApiError(
      409,
      'last_administrator',
      `${user.name} is the only administrator who can sign in. Add another one first.`,
    );
  }
}
