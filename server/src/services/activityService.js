import {
  ACTIVITY_PARENT_TYPES,
  activitySchema,
  createEnumField,
  createIdField,
  validateFields,
} from '@sunward/domain';
import {object} from 'yup';
import {listVisibleRecords, PAGE_FIELDS} from './pagination.js';
import {getVisibleRecord} from './sync/recordReads.js';
import {CREATE_FIELDS, runRecordRequest} from './sync/recordRequest.js';
import {insertRecords} from './sync/recordWrites.js';
import {clampToWriteTime} from './sync/teamWrite.js';

const SYNCED_TYPES_BY_PARENT_TYPE = {lead: 'leads', deal: 'deals'};

const createActivitySchema = activitySchema.shape(CREATE_FIELDS);
const activityQuerySchema = object({
  ...PAGE_FIELDS,
  parentType: createEnumField(ACTIVITY_PARENT_TYPES),
  parentId: createIdField(),
});

export function listActivities({user}, query) {
  const {limit, cursor, parentId, ...filters} = validateFields(activityQuerySchema, query);
  return listVisibleRecords(user, 'activities', {
    limit,
    cursor,
    filters,
    sortAttribute: 'at',
    // These two columns are indexed; parent_id is not.
    conditions: parentId ? ['(lead_id = $parentId OR deal_id = $parentId)'] : [],
    bind: {parentId},
  });
}

export function createActivity(context, input) {
  const {user} = context;
  const fields = validateFields(createActivitySchema, input);
  const parentType = SYNCED_TYPES_BY_PARENT_TYPE[fields.parentType];
  return runRecordRequest(context, 'activities', async write => {
    const parent = await getVisibleRecord(user, parentType, fields.parentId, {
      transaction: write.transaction,
      fieldName: 'parentId',
    });
    const defaults = {text: '', at: clampToWriteTime(write, fields.createdAt)};
    const [activity] = await insertRecords(write, 'activities', [
      {...defaults, ...fields, ownerId: parent.ownerId, byUserId: user.id},
    ]);
    return activity ?? getVisibleRecord(user, 'activities', fields.id, write);
  });
}
