import {QueryTypes} from 'sequelize';
import {getSequelize} from './connection.js';
import {PREPARED_MARKER} from './PreparingClient.js';

/**
 * Runs `sql` with the `$name` parameters in `bind`, and returns its rows as plain objects.
 * `isPrepared` suits a frequent statement whose best plan does not depend on those parameters.
 */
export function queryRows(sql, {bind, transaction, isPrepared = false} = {}) {
  const statement = isPrepared ? `${PREPARED_MARKER} ${sql}` : sql;
  return getSequelize().query(statement, {type: QueryTypes.SELECT, bind, transaction});
}

/** Returns the first row of `sql`, or undefined. */
export async function queryRow(sql, options) {
  const [row] = await queryRows(sql, options);
  return row;
}

/** Commits when `callback(transaction)` resolves, and rolls back when it rejects. */
export function runTransaction(callback) {
  return getSequelize().transaction(callback);
}
