import {createSlice} from '@reduxjs/toolkit';
import {getChangedFields} from '../utils/getChangedFields';
import {sessionClosed, sessionOpened} from './sessionSlice';
import {entryAcknowledged, entryConflicted, uploadAttached} from './syncActions';

const initialState = {
  entries: [],
  uploads: [],
  // Maps a record's version to the one that this device's own write turned it into. A form that
  // opened before the acknowledgement follows it, so a user never conflicts with their own edit.
  versionSuccessors: {},
};

function getVersionKey(recordType, recordId, updatedAt) {
  return `${recordType} ${recordId} ${updatedAt}`;
}

/** Returns `entry` based on the newest version reached through this device's writes alone. */
function rebaseEntry(entry, versionSuccessors) {
  const successor =
    versionSuccessors[getVersionKey(entry.recordType, entry.recordId, entry.baseUpdatedAt)];
  return successor ? rebaseEntry({...entry, baseUpdatedAt: successor}, versionSuccessors) : entry;
}

function advanceVersions(state, writes) {
  const versionSuccessors = {...state.versionSuccessors};
  for (const {type, record, previousUpdatedAt = null} of writes) {
    if (record.updatedAt && record.updatedAt > (previousUpdatedAt ?? '')) {
      versionSuccessors[getVersionKey(type, record.id, previousUpdatedAt)] = record.updatedAt;
    }
  }
  state.versionSuccessors = versionSuccessors;
  state.entries = state.entries.map(entry => rebaseEntry(entry, versionSuccessors));
}

const excludeIds = (items, ids) => items.filter(item => !ids.includes(item.id));

function updateItem(items, {id, ...fields}) {
  const item = items.find(candidate => candidate.id === id);
  if (item) Object.assign(item, fields);
}

const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** Applies one atomic edit. An update is `{id, ...fields}`; ids are entry or upload ids. */
    outboxEdited(state, {payload}) {
      const {addedEntries = [], addedUploads = [], updates = [], removedIds = []} = payload;
      for (const update of updates) {
        updateItem(state.entries, update);
        updateItem(state.uploads, update);
      }
      state.entries = [
        ...excludeIds(state.entries, removedIds),
        ...addedEntries.map(entry => rebaseEntry(entry, state.versionSuccessors)),
      ];
      state.uploads = [...excludeIds(state.uploads, removedIds), ...addedUploads];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionOpened, (_state, {payload}) => ({...initialState, ...payload.outbox}))
      .addCase(sessionClosed, () => initialState)
      .addCase(entryAcknowledged, (state, {payload: {entryId, writes}}) => {
        state.entries = excludeIds(state.entries, [entryId]);
        advanceVersions(state, writes);
      })
      .addCase(uploadAttached, (state, {payload: {uploadId, writes}}) => {
        state.uploads = excludeIds(state.uploads, [uploadId]);
        advanceVersions(state, writes);
      })
      .addCase(entryConflicted, (state, {payload: {entryId, currentRecord}}) => {
        const entry = state.entries.find(({id}) => id === entryId);
        if (!entry) return;
        if (Object.keys(getChangedFields(currentRecord, entry.fields)).length === 0) {
          state.entries = excludeIds(state.entries, [entryId]);
        } else {
          Object.assign(entry, {status: 'conflict', currentRecord});
        }
      });
  },
  selectors: {
    selectOutboxEntries: state => state.entries,
    selectUploads: state => state.uploads,
  },
});

export const outboxReducer = outboxSlice.reducer;
export const {outboxEdited} = outboxSlice.actions;
export const {selectOutboxEntries, selectUploads} = outboxSlice.selectors;
