import {isUuid} from '@sunward/domain';
import {queryRows} from '../../database/queries.js';
import {buildSelectList, buildWhereClause} from '../../database/sqlFragments.js';
import {NotFoundError} from '../../errors.js';
import {getLiveRecordScope, getRecordScope} from './recordScope.js';
import {SYNCED_TYPES} from './syncedTypes.js';

const selectListsByType = new Map();

/** Returns the select list that yields records of `type` as the API sends them. */
export function getSelectList(type) {
  if (!selectListsByType.has(type)) {
    const {model, attributes} = SYNCED_TYPES[type];
    selectListsByType.set(type, buildSelectList(model, attributes));
  }
  return selectListsByType.get(type);
}

/** Returns the records of `type` that match `where`. The caller is responsible for the scope. */
export function findRecords(type, where, {transaction} = {}) {
  const {model} = SYNCED_TYPES[type];
  return queryRows(
    `SELECT ${getSelectList(type)} FROM ${model.tableName} WHERE ${buildWhereClause(model, where)}`,
    {bind: where, transaction, isPrepared: true},
  );
}

/** Returns the record `id` if `user` can see it; otherwise throws a 404 that names `fieldName`. */
export async function getVisibleRecord(user, type, id, options = {}) {
  const {transaction, fieldName, shouldIncludeDeleted = false} = options;
  const scope = shouldIncludeDeleted ? getRecordScope(user, type) : getLiveRecordScope(user, type);
  const [record] = isUuid(id) ? await findRecords(type, {...scope, id}, {transaction}) : [];
  if (!record) throw new NotFoundError(fieldName);
  return record;
}
