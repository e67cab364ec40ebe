import {createDateTimeField, createIdField, requireValue} from '@sunward/domain';
import {ConflictError, NotFoundError} from '../../errors.js';
import {createRateLimiter} from '../rateLimiter.js';
import {findStoredResponse, storeResponse} from './idempotency.js';
import {findRecords, getVisibleRecord} from './recordReads.js';
import {getLiveRecordScope, getRecordScope, isRecordInScope} from './recordScope.js';
import {runTeamWrite} from './teamWrite.js';

/** The fields that every create accepts from a device. */
export const CREATE_FIELDS = {id: createIdField(), createdAt: createDateTimeField()};

/** The field that every update of a record with a precondition requires. */
export const PRECONDITION_FIELDS = {
  updatedAt: requireValue(createDateTimeField(), 'Send the updatedAt of the last read'),
};

const writeLimiter = createRateLimiter({name: 'write', maxCount: 6000, windowSeconds: 60});

function buildResponse(write, user, type, record) {
  const changes = [...write.changes.values()];
  const ownChange = changes.find(change => change.type === type && change.record.id === record.id);
  return {
    record: ownChange?.record ?? record,
    previousUpdatedAt: ownChange?.previousUpdatedAt ?? null,
    relatedRecords: changes.filter(
      change => change !== ownChange && isRecordInScope(user, change.type, change.record),
    ),
  };
}

async function isStillVisible(write, user, {type, record}) {
  const scope = record.deleted ? getRecordScope(user, type) : getLiveRecordScope(user, type);
  const records = await findRecords(type, {...scope, id: record.id}, write);
  return records.length > 0;
}

/** Returns a stored response without the records that have since left the scope of `user`. */
async function restrictToScope(write, user, type, response) {
  if (!(await isStillVisible(write, user, {type, record: response.record}))) {
    throw new NotFoundError();
  }
  const relatedRecords = [];
  for (const change of response.relatedRecords) {
    if (await isStillVisible(write, user, change)) relatedRecords.push(change);
  }
  return {...response, relatedRecords};
}

/**
 * Runs a user's write to one record of `type`, at most once per idempotency key.
 * `applyWrite(write)` returns that record; the other records that it changes become
 * `relatedRecords`. Returns `{record, previousUpdatedAt, relatedRecords}`.
 */
export async function runRecordRequest(context, type, applyWrite) {
  const {user} = context;
  await writeLimiter.consume(user.id);
  let isReplay = false;
  const result = await runTeamWrite(user.teamId, async write => {
    const storedResponse = await findStoredResponse(write, context);
    isReplay = storedResponse !== undefined;
    if (isReplay) return restrictToScope(write, user, type, storedResponse);

    const response = buildResponse(write, user, type, await applyWrite(write));
    await storeResponse(write, context, response);
    return response;
  });
  if (isReplay) await writeLimiter.refund(user.id);
  return result;
}

/** Returns the record `id` for an update, or throws a 409 if it changed since `updatedAt`. */
export async function getRecordForUpdate(write, user, type, {id, updatedAt}) {
  const record = await getVisibleRecord(user, type, id, write);
  if (record.updatedAt !== updatedAt) throw new ConflictError(record);
  return record;
}
