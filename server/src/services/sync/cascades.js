import {queryRows} from '../../database/queries.js';
import {buildWhereClause, getColumnName} from '../../database/sqlFragments.js';
import {updateRecords} from './recordWrites.js';
import {addDeletionRemovals, addReassignmentRemovals, clearRemovals} from './removals.js';
import {SYNCED_TYPES} from './syncedTypes.js';
import {addAffectedUsers} from './teamWrite.js';

const PARENT_ATTRIBUTES = {leads: 'leadId', deals: 'dealId'};

/** Returns `{type, where}` for the rows of each type that follows the `parentType` records. */
function selectChildren(parentType, parentIds) {
  return Object.entries(SYNCED_TYPES)
    .filter(([, {parentTypes}]) => parentTypes?.includes(parentType))
    .map(([type]) => ({type, where: {[PARENT_ATTRIBUTES[parentType]]: parentIds}}));
}

/** Copies an attribute to child rows and restamps them. Nobody edited them, so `updatedAt` stays. */
async function restampChildren(write, {type, where}, attributeName, newValue) {
  const {model} = SYNCED_TYPES[type];
  await queryRows(
    `UPDATE ${model.tableName}
     SET ${getColumnName(model, attributeName)} = $newValue, change_version = $changeVersion
     WHERE ${buildWhereClause(model, where)}`,
    {
      bind: {...where, newValue, changeVersion: write.changeVersion},
      transaction: write.transaction,
    },
  );
}

/** Moves the leads or deals `records`, with their children, to `ownerId`. Returns those moved. */
export async function changeOwner(write, type, records, ownerId) {
  const movingRecords = records.filter(record => record.ownerId !== ownerId);
  if (movingRecords.length === 0) return [];
  for (const record of movingRecords) addAffectedUsers(write, type, record);
  const ids = movingRecords.map(record => record.id);

  for (const children of selectChildren(type, ids)) {
    await addReassignmentRemovals(write, children.type, children.where);
    await restampChildren(write, children, 'ownerId', ownerId);
    await clearRemovals(write, children.type, children.where);
  }
  await addReassignmentRemovals(write, type, {id: ids});
  const movedRecords = await updateRecords(write, type, {id: ids}, {ownerId});
  await clearRemovals(write, type, {id: ids});
  return movedRecords;
}

/** Soft-deletes or restores the leads or deals `ids` with their children, by `values.deleted`. */
export async function changeDeletion(write, type, ids, values) {
  if (ids.length === 0) return [];
  const updateRemovals = values.deleted ? addDeletionRemovals : clearRemovals;
  for (const children of selectChildren(type, ids)) {
    await updateRemovals(write, children.type, children.where);
    await restampChildren(write, children, 'deleted', values.deleted);
  }
  await updateRemovals(write, type, {id: ids});
  return updateRecords(write, type, {id: ids}, values);
}
