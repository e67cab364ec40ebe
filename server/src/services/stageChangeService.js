import {createIdField, FieldValidationError, validateFields} from '@sunward/domain';
import {object} from 'yup';
import {listVisibleRecords, PAGE_FIELDS} from './pagination.js';
import {insertRecords} from './sync/recordWrites.js';

const stageChangeQuerySchema = object({...PAGE_FIELDS, dealId: createIdField()});

export function listStageChanges({user}, query) {
  const {limit, cursor, ...filters} = validateFields(stageChangeQuerySchema, query);
  return listVisibleRecords(user, 'stageChanges', {limit, cursor, filters, sortAttribute: 'at'});
}

/** Records that `deal` moved to its current stage. */
export async function insertStageChange(write, deal, {id, from, byUserId, at}) {
  const [stageChange] = await insertRecords(write, 'stageChanges', [
    {id, dealId: deal.id, ownerId: deal.ownerId, from, to: deal.stage, byUserId, at},
  ]);
  if (!stageChange) throw new FieldValidationError({stageChangeId: 'This id is already in use'});
}
