import {activityOperations} from './activityOperations';
import {dealOperations} from './dealOperations';
import {leadOperations} from './leadOperations';
import {notificationOperations} from './notificationOperations';
import {reassignmentOperations} from './reassignmentOperations';
import {solarOperations} from './solarOperations';

/**
 * Every kind of outbox entry. The names are stored on devices, so a released one must remain.
 *
 * - `recordType`: the type of the response's `record`.
 * - `label`: what Pending changes calls the entry.
 * - `buildRequest(entry)`: the axios request.
 * - `getLocalChanges(entry)`: how the entry shows until the server acknowledges it.
 * - `isCreate`: later entries on the record depend on this one.
 * - `isDoneWhenNotFound`: a 404 means that the goal is already met.
 * - `getRemovals(entry)`: the records that leave the cache on acknowledgement.
 * - `readResult(data)`: converts a response that is not `{record, previousUpdatedAt, relatedRecords}`.
 */
const OPERATIONS = {
  ...leadOperations,
  ...activityOperations,
  ...dealOperations,
  ...notificationOperations,
  ...solarOperations,
  ...reassignmentOperations,
};

export function getOperation(entry) {
  return OPERATIONS[entry.operation];
}

/** True when the request of `entry` addresses the lead itself, so a 404 means that it is gone. */
export function isEntryOnLead({operation, fields}) {
  return (
    ['createLead', 'updateLead', 'convertLead'].includes(operation) || fields.parentType === 'lead'
  );
}
