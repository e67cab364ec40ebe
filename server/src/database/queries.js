import {QueryTypes} from 'sequelize';
import {getSequelize} from './connection.js';

/** Runs `sql` with the `$name` parameters in `bind`, and returns its rows as plain objects. */
export function queryRows(sql, {bind, transaction} = {}) {
  return getSequelize().query(sql, {type: QueryTypes.SELECT, bind, transaction});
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
