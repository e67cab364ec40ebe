import {allowEmpty, assertNoFieldErrors, createDateTimeField} from '@sunward/domain';
import {ConflictError} from '../../errors.js';
import {findRecords, getVisibleRecord} from './recordReads.js';
import {runRecordRequest} from './recordRequest.js';
import {insertRecords, updateRecord} from './recordWrites.js';

/** The precondition of `saveDealRecord`: null when the caller has seen no record yet. */
export const DEAL_RECORD_PRECONDITION_FIELDS = {
  updatedAt: allowEmpty(createDateTimeField()).defined(
    'Send the updatedAt of the last read, or null',
  ),
};

/**
 * Creates or updates the deal's only record of `type`, which shares the deal's id. Of two devices
 * that each start one offline, the second gets a 409 with the record of the first.
 */
export function saveDealRecord(context, type, {dealId, input, defaults, getRuleErrors}) {
  const {updatedAt, ...fields} = input;
  return runRecordRequest(context, type, async write => {
    const deal = await getVisibleRecord(context.user, 'deals', dealId, write);
    const [record] = await findRecords(type, {id: deal.id}, write);
    if (record && record.updatedAt !== updatedAt) throw new ConflictError(record);
    assertNoFieldErrors(getRuleErrors?.({...defaults, ...record, ...fields}) ?? {});
    if (record) return updateRecord(write, type, deal.id, fields);

    const values = {...defaults, ...fields, id: deal.id, dealId: deal.id, ownerId: deal.ownerId};
    const [createdRecord] = await insertRecords(write, type, [values]);
    return createdRecord;
  });
}
