import {LEAD_DEFAULTS} from '@sunward/domain';
import {v4 as createUuid} from 'uuid';
import {getKeptFields} from './conflicts';
import {discardPhoto} from './discardPhoto';
import {createAttempt, createEntry, editOutbox} from './enqueueChanges';
import {getOperation, isEntryOnLead} from './operations';
import {selectOutboxEntries, selectUploads} from './outboxSlice';

/** Sends `entry` again, with `fields` when the user edited it. */
export function retryEntry(entry, fields = entry.fields) {
  // A pending entry may already be committed, so only a refused one takes a new key.
  const attempt = entry.status === 'pending' ? {serverErrorCount: 0} : {fields, ...createAttempt()};
  return editOutbox({updates: [{id: entry.id, ...attempt}]});
}

/** Keeps the user's values for `keptFieldNames` and the server's for the other fields. */
export function resolveConflict(entry, keptFieldNames) {
  const fields = getKeptFields(entry, keptFieldNames);
  if (Object.keys(fields).length === 0) return editOutbox({removedIds: [entry.id]});
  const {currentRecord} = entry;
  return editOutbox({
    updates: [
      {
        id: entry.id,
        fields,
        baseRecord: currentRecord,
        baseUpdatedAt: currentRecord.updatedAt,
        ...createAttempt(),
      },
    ],
  });
}

/** Returns the entries and uploads that cannot be sent without the record that `entry` creates. */
export function selectDependents(state, entry) {
  if (!getOperation(entry).isCreate) return {entries: [], uploads: []};
  const refersToRecord = ids => ids.includes(entry.recordId);
  // A reassignment of several leads still applies to the others: the server skips an unknown id.
  const isDependent = ({recordId, leadIds, fields}) =>
    refersToRecord([recordId, fields.parentId, fields.dealId]) ||
    (leadIds.length === 1 && refersToRecord(leadIds));
  return {
    entries: selectOutboxEntries(state).filter(
      otherEntry => otherEntry.id !== entry.id && isDependent(otherEntry),
    ),
    uploads: selectUploads(state).filter(({leadId, parentId}) =>
      refersToRecord([leadId, parentId]),
    ),
  };
}

function discardItems(entries, uploads) {
  return async (dispatch, _getState, {adapters}) => {
    await dispatch(editOutbox({removedIds: [...entries, ...uploads].map(({id}) => id)}));
    for (const {fileName} of uploads) {
      await discardPhoto(adapters.files, fileName);
    }
  };
}

/** Removes `entry` and its dependents. */
export function discardEntry(entry) {
  return (dispatch, getState) => {
    const {entries, uploads} = selectDependents(getState(), entry);
    return dispatch(discardItems([entry, ...entries], uploads));
  };
}

export function discardUpload(upload) {
  return discardItems([], [upload]);
}

export function retryUpload(upload) {
  return editOutbox({updates: [{id: upload.id, status: 'pending', mediaPath: null, error: null}]});
}

/** True when `entry` was refused because its lead was deleted or reassigned. */
export function isLeadGone(entry) {
  return entry.error?.status === 404 && entry.lead !== null && isEntryOnLead(entry);
}

function buildLeadCopy(lead, edits) {
  const editedLead = Object.assign({...lead}, ...edits);
  const {cardImagePath, ...copiedDefaults} = LEAD_DEFAULTS;
  const fields = Object.fromEntries(
    Object.keys(copiedDefaults).map(name => [name, editedLead[name]]),
  );
  return {...fields, status: fields.status === 'converted' ? 'qualified' : fields.status};
}

/**
 * Replaces the queued edits to the lost `lead` with one new lead that has them and `editedFields`
 * applied, and moves its other unsent changes and photos to that lead. Resolves with the new id.
 */
export function saveAsNewLead({lead}, editedFields = {}) {
  return async (dispatch, getState) => {
    const state = getState();
    const lostLeadId = lead.id;
    const leadId = createUuid();
    const replaceId = id => (id === lostLeadId ? leadId : id);
    const entries = selectOutboxEntries(state).filter(
      ({leadIds}) => leadIds.length === 1 && leadIds[0] === lostLeadId,
    );
    const leadEntries = entries.filter(({recordType}) => recordType === 'leads');
    const fields = buildLeadCopy(lead, [...leadEntries.map(entry => entry.fields), editedFields]);
    const movedEntries = entries
      .filter(({recordType}) => recordType !== 'leads')
      .map(movedEntry => ({
        ...movedEntry,
        leadIds: [leadId],
        fields: {
          ...movedEntry.fields,
          ...(movedEntry.fields.parentId && {parentId: replaceId(movedEntry.fields.parentId)}),
        },
        ...createAttempt(),
      }));
    await dispatch(
      editOutbox({
        removedIds: entries.map(({id}) => id),
        addedEntries: [
          createEntry(state, {
            operation: 'createLead',
            recordId: leadId,
            leadIds: [leadId],
            fields,
          }),
          ...movedEntries,
        ],
        updates: selectUploads(state)
          .filter(upload => upload.leadId === lostLeadId)
          .map(({id, parentId}) => ({
            id,
            leadId,
            parentId: replaceId(parentId),
            status: 'pending',
            error: null,
          })),
      }),
    );
    return leadId;
  };
}
