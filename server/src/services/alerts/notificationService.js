import {
  createBooleanField,
  isUuid,
  MAX_READ_BATCH_SIZE,
  requireValue,
  validateFields,
} from '@sunward/domain';
import {subDays} from 'date-fns';
import {mixed, object} from 'yup';
import {queryRows} from '../../database/queries.js';
import {listVisibleRecords, PAGE_FIELDS} from '../pagination.js';
import {createRateLimiter} from '../rateLimiter.js';
import {getVisibleRecord} from '../sync/recordReads.js';
import {destroyRecords, updateRecord, updateRecords} from '../sync/recordWrites.js';
import {runTeamWrite} from '../sync/teamWrite.js';

const RETENTION_DAY_COUNT = 90;
const IDS_MESSAGE = `Send a list of at most ${MAX_READ_BATCH_SIZE} ids`;

const isIdBatch = ids =>
  Array.isArray(ids) && ids.length <= MAX_READ_BATCH_SIZE && ids.every(isUuid);

const notificationQuerySchema = object(PAGE_FIELDS);
const notificationPatchSchema = object({
  read: requireValue(createBooleanField(), 'Choose true or false'),
});
const readBatchSchema = object({
  ids: mixed(isIdBatch).typeError(IDS_MESSAGE).required(IDS_MESSAGE),
});

const readLimiter = createRateLimiter({name: 'read-state', maxCount: 1200, windowSeconds: 60});

export function listNotifications({user}, query) {
  const page = validateFields(notificationQuerySchema, query);
  return listVisibleRecords(user, 'notifications', {...page, sortAttribute: 'at'});
}

export async function updateNotification({user}, id, input) {
  const fields = validateFields(notificationPatchSchema, input);
  await readLimiter.consume(user.id);
  return runTeamWrite(user.teamId, async write => {
    await getVisibleRecord(user, 'notifications', id, write);
    return updateRecord(write, 'notifications', id, fields);
  });
}

/** Marks the caller's notifications among `input.ids` as read, and ignores any other id. */
export async function markNotificationsRead({user}, input) {
  const {ids} = validateFields(readBatchSchema, input);
  await readLimiter.consume(user.id);
  const items = await runTeamWrite(user.teamId, write =>
    updateRecords(write, 'notifications', {id: ids, userId: user.id}, {read: true}),
  );
  return {items};
}

/** Deletes the notifications past retention, from devices too. */
export async function purgeOldNotifications(now = new Date()) {
  const teams = await queryRows(
    `SELECT team_id AS id, array_agg(id) AS "notificationIds" FROM notifications
     WHERE at < $cutoffTime GROUP BY team_id`,
    {bind: {cutoffTime: subDays(now, RETENTION_DAY_COUNT)}},
  );
  for (const {id, notificationIds} of teams) {
    await runTeamWrite(id, write => destroyRecords(write, 'notifications', {id: notificationIds}));
  }
}
