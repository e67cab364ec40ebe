import {weakMapMemoize} from '@reduxjs/toolkit';
import {getChangedFields} from '../utils/getChangedFields';
import {selectRecord} from './recordSelectors';

// A deal has at most one site survey and one proposal. Each shares the deal's id.

const buildBlankRecord = weakMapMemoize((defaults, dealId) => ({
  ...defaults,
  id: dealId,
  dealId,
  updatedAt: null,
}));

/** Returns the deal's record of `type`, or one with `defaults` if nobody has started it. */
export function selectDealRecord(state, type, dealId, defaults) {
  return selectRecord(state, type, dealId) ?? buildBlankRecord(defaults, dealId);
}

/** Returns the changes, none or one, that give the deal's `baseRecord` the values in `fields`. */
export function listDealRecordChanges(operation, deal, baseRecord, fields) {
  const changedFields = getChangedFields(baseRecord, fields);
  if (Object.keys(changedFields).length === 0) return [];
  return [
    {
      operation,
      recordId: deal.id,
      leadIds: [deal.leadId],
      fields: changedFields,
      baseRecord,
      context: {dealTitle: deal.title},
    },
  ];
}
