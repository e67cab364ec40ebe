import {getChangedFields} from '../utils/getChangedFields';
import {applyChanges, EMPTY_TABLE, growTable} from './recordTable';
import {mapRecordTypes, RECORDS_PER_BUCKET} from './recordTypes';
import {sessionClosed, sessionOpened} from './sessionSlice';
import {entryAcknowledged, entryConflicted, pageReceived, uploadAttached} from './syncActions';

export const EMPTY_SERVER_RECORDS = {
  tables: mapRecordTypes(() => EMPTY_TABLE),
  cursor: null,
  lastSyncedAt: null,
};

/**
 * An older response, such as a replayed one, never replaces a newer cached record. Nor does an
 * equal one: the pull after a save would otherwise render its row and write its bucket again.
 */
function chooseRecord(cachedRecord, record) {
  if (cachedRecord?.updatedAt > record.updatedAt) return cachedRecord;
  if (record.deleted) return undefined;
  const isUnchanged =
    cachedRecord && Object.keys(getChangedFields(cachedRecord, record)).length === 0;
  return isUnchanged ? cachedRecord : record;
}

function createPutChange(record) {
  return {id: record.id, apply: cachedRecord => chooseRecord(cachedRecord, record)};
}

function updateTables(tables, getRecords, removals = []) {
  return mapRecordTypes(type => {
    const records = getRecords(type);
    const removalChanges = removals
      .filter(removal => removal.type === type)
      .map(({id}) => ({id, apply: () => undefined}));
    const table = growTable(tables[type], records.length, RECORDS_PER_BUCKET[type]);
    return applyChanges(table, [...records.map(createPutChange), ...removalChanges]);
  });
}

function applyWrites(state, writes, removals) {
  const getRecords = type => writes.filter(write => write.type === type).map(write => write.record);
  return {...state, tables: updateTables(state.tables, getRecords, removals)};
}

function applyPage(state, {changes, removals, cursor, hasMore, shouldResetCache, receivedAt}) {
  const baseState = shouldResetCache ? EMPTY_SERVER_RECORDS : state;
  return {
    tables: updateTables(baseState.tables, type => changes[type] ?? [], removals),
    cursor,
    lastSyncedAt: hasMore ? baseState.lastSyncedAt : receivedAt,
  };
}

/**
 * The records as the server last sent them, without local edits. It is a plain reducer because
 * Immer would walk and freeze every record of a loaded cache.
 */
export function serverRecordsReducer(state = EMPTY_SERVER_RECORDS, {type, payload}) {
  switch (type) {
    case sessionOpened.type:
      return payload.serverRecords;
    case sessionClosed.type:
      return EMPTY_SERVER_RECORDS;
    case pageReceived.type:
      return applyPage(state, payload);
    case entryAcknowledged.type:
    case uploadAttached.type:
      return applyWrites(state, payload.writes, payload.removals);
    case entryConflicted.type:
      return applyWrites(state, [{type: payload.type, record: payload.currentRecord}]);
    default:
      return state;
  }
}
