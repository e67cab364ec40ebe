import {createDateTimeField, createIntegerField, createTextField, isUuid} from '@sunward/domain';
import {queryRows} from '../database/queries.js';
import {buildSelectList, buildWhereClause, getColumnName} from '../database/sqlFragments.js';
import {decodeCursor, encodeCursor, MAX_CURSOR_LENGTH} from './cursors.js';
import {getSelectList} from './sync/recordReads.js';
import {getLiveRecordScope} from './sync/recordScope.js';
import {SYNCED_TYPES} from './sync/syncedTypes.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 500;

/** The query parameters of every list. */
export const PAGE_FIELDS = {
  limit: createIntegerField({min: 1, max: MAX_PAGE_SIZE}),
  cursor: createTextField(MAX_CURSOR_LENGTH),
};

const cursorTimeField = createDateTimeField().required();

function decodePosition(cursor) {
  const {time, id} = decodeCursor(
    cursor,
    position => isUuid(position.id) && cursorTimeField.isValidSync(position.time),
  );
  return {cursorTime: cursorTimeField.cast(time), cursorId: id};
}

/**
 * Returns `{items, nextCursor}`: the rows of `model` that match `where` and the SQL `conditions`
 * (with their `bind` parameters), ordered by the time attribute `sortAttribute`, then by id.
 */
export async function listPage(model, options) {
  const {where = {}, conditions = [], bind, cursor, limit = DEFAULT_PAGE_SIZE} = options;
  const {sortAttribute = 'createdAt', isAscending = false} = options;
  const {selectList = buildSelectList(model)} = options;
  const {tableName} = model;
  const sortColumn = `${tableName}."${getColumnName(model, sortAttribute)}"`;
  const [direction, comparison] = isAscending ? ['ASC', '>'] : ['DESC', '<'];
  const clauses = [
    buildWhereClause(model, where),
    ...conditions,
    cursor && `(${sortColumn}, ${tableName}.id) ${comparison} ($cursorTime, $cursorId)`,
  ].filter(Boolean);

  const rows = await queryRows(
    `SELECT ${selectList} FROM ${tableName} WHERE ${clauses.join(' AND ') || 'true'}
     ORDER BY ${sortColumn} ${direction}, ${tableName}.id ${direction} LIMIT $rowLimit`,
    {bind: {...where, ...bind, ...(cursor && decodePosition(cursor)), rowLimit: limit + 1}},
  );
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const nextCursor =
    rows.length > limit ? encodeCursor({time: lastItem[sortAttribute], id: lastItem.id}) : null;
  return {items, nextCursor};
}

/** Returns a page of the records of a synced `type` that `user` can see and that match `filters`. */
export async function listVisibleRecords(user, type, {filters = {}, ...options}) {
  const scope = getLiveRecordScope(user, type);
  // A filter narrows the scope and never replaces it.
  if (filters.ownerId && scope.ownerId && filters.ownerId !== scope.ownerId) {
    return {items: [], nextCursor: null};
  }
  const where = {...filters, ...scope, ...(filters.deleted && {deleted: true})};
  return listPage(SYNCED_TYPES[type].model, {...options, where, selectList: getSelectList(type)});
}
