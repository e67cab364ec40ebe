import {randomUUID} from 'node:crypto';
import {queryRows} from '../../database/queries.js';
import {buildWhereClause, formatTimestamp, getColumnName} from '../../database/sqlFragments.js';
import {getSelectList} from './recordReads.js';
import {addDeletionRemovals} from './removals.js';
import {SYNCED_TYPES} from './syncedTypes.js';
import {addAffectedUsers, clampToWriteTime, trackChange} from './teamWrite.js';

// Rows travel as one JSON parameter, so a statement has the same shape for one row or thousands.
function toColumnValues(model, values) {
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [getColumnName(model, name), value]),
  );
}

function formatColumnList(columnValues) {
  return Object.keys(columnValues)
    .map(columnName => `"${columnName}"`)
    .join(', ');
}

/**
 * Inserts `valuesList`, whose elements all have the same attributes, into the team of `write`.
 * Returns the new records; an element whose `id` exists is skipped.
 */
export async function insertRecords(write, type, valuesList) {
  if (valuesList.length === 0) return [];
  const {model} = SYNCED_TYPES[type];
  const rows = valuesList.map(values =>
    toColumnValues(model, {
      ...values,
      id: values.id ?? randomUUID(),
      teamId: write.teamId,
      changeVersion: write.changeVersion,
      createdAt: clampToWriteTime(write, values.createdAt),
      updatedAt: write.now,
    }),
  );
  const columnList = formatColumnList(rows[0]);
  const records = await queryRows(
    `INSERT INTO ${model.tableName} (${columnList})
     SELECT ${columnList} FROM json_populate_recordset(NULL::${model.tableName}, $rows)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${getSelectList(type)}`,
    {bind: {rows: JSON.stringify(rows)}, transaction: write.transaction, isPrepared: true},
  );
  for (const record of records) trackChange(write, {type, record, previousUpdatedAt: null});
  return records;
}

/**
 * Sets `values` on the team's records that match `where`, and returns them. `updatedAt` advances
 * by at least a millisecond, so it differs after every write even if the clock goes back.
 */
export async function updateRecords(write, type, where, values) {
  const {model} = SYNCED_TYPES[type];
  const {tableName} = model;
  const teamWhere = {...where, teamId: write.teamId};
  const row = toColumnValues(model, {changeVersion: write.changeVersion, ...values});
  const columnList = formatColumnList(row);
  const rows = await queryRows(
    `UPDATE ${tableName}
     SET (${columnList}) =
         (SELECT ${columnList} FROM json_populate_record(NULL::${tableName}, $row)),
       updated_at = GREATEST($now, previous.updated_at + interval '1 millisecond')
     FROM ${tableName} AS previous
     WHERE previous.id = ${tableName}.id AND ${buildWhereClause(model, teamWhere)}
     RETURNING ${getSelectList(type)},
       ${formatTimestamp('previous.updated_at')} AS "previousUpdatedAt"`,
    {
      bind: {...teamWhere, row: JSON.stringify(row), now: write.now},
      transaction: write.transaction,
      isPrepared: true,
    },
  );
  return rows.map(({previousUpdatedAt, ...record}) => {
    trackChange(write, {type, record, previousUpdatedAt});
    return record;
  });
}

/** Sets `values` on the team's record `id`, and returns it. */
export async function updateRecord(write, type, id, values) {
  const [record] = await updateRecords(write, type, {id}, values);
  return record;
}

/** Permanently deletes the team's records that match `where`, from devices too. Returns them. */
export async function destroyRecords(write, type, where) {
  const {model} = SYNCED_TYPES[type];
  const teamWhere = {...where, teamId: write.teamId};
  await addDeletionRemovals(write, type, teamWhere);
  const records = await queryRows(
    `DELETE FROM ${model.tableName} WHERE ${buildWhereClause(model, teamWhere)}
     RETURNING ${getSelectList(type)}`,
    {bind: teamWhere, transaction: write.transaction},
  );
  for (const record of records) addAffectedUsers(write, type, record);
  return records;
}
