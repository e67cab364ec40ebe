import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {updateSortedArray} from '../utils/updateSortedArray';
import {getOperation} from './operations';
import {selectOutboxEntries} from './outboxSlice';
import {applyChanges, diffTables, EMPTY_TABLE, findRecord, listRecords} from './recordTable';
import {mapRecordTypes} from './recordTypes';

const getLocalChanges = weakMapMemoize(entry => getOperation(entry).getLocalChanges(entry));

/** Returns the selector of one type's cached table with the outbox applied on top. */
function createTableSelector(type) {
  const getChangesOfType = lruMemoize(
    entries =>
      entries.flatMap(entry => getLocalChanges(entry)).filter(change => change.type === type),
    {resultEqualityCheck: shallowEqual},
  );
  const getTable = lruMemoize(applyChanges);
  return state =>
    getTable(state.serverRecords.tables[type], getChangesOfType(selectOutboxEntries(state)));
}

const TABLE_SELECTORS = mapRecordTypes(createTableSelector);
const LIST_SELECTORS = mapRecordTypes(type => createSelector([TABLE_SELECTORS[type]], listRecords));

function selectTable(state, type) {
  return TABLE_SELECTORS[type](state);
}

/** Returns every record of `type`, unsent changes included, in no particular order. */
export function selectRecords(state, type) {
  return LIST_SELECTORS[type](state);
}

/** Returns one record, unsent changes included, or undefined. */
export function selectRecord(state, type, id) {
  return id ? findRecord(selectTable(state, type), id) : undefined;
}

/**
 * Returns a selector of the records of `type` that `isIncluded` accepts, in the order of
 * `compareRecords`. It updates its previous result, so one save does not sort everything again.
 */
export function createSortedRecordsSelector(type, compareRecords, isIncluded = () => true) {
  let previousTable = EMPTY_TABLE;
  let sortedRecords = [];
  return state => {
    const table = selectTable(state, type);
    if (table !== previousTable) {
      const {removedRecords, addedRecords} = diffTables(previousTable, table);
      sortedRecords = updateSortedArray(sortedRecords, {
        removedItems: removedRecords,
        addedItems: addedRecords.filter(isIncluded),
        compareItems: compareRecords,
      });
      previousTable = table;
    }
    return sortedRecords;
  };
}

export function selectLastSyncedAt(state) {
  return state.serverRecords.lastSyncedAt;
}

/** False until a first pull has completed, while an empty list means "not loaded yet". */
export function selectHasSynced(state) {
  return selectLastSyncedAt(state) !== null;
}
