import {v4 as createUuid} from 'uuid';
import {enqueueChanges} from '../../sync/enqueueChanges';
import {getChangedFields} from '../../utils/getChangedFields';
import {selectOrganization} from '../organization/organization';

/** Queues a deal for `lead`, which becomes converted. Resolves with the deal's id. */
export function convertLead(lead, fields) {
  return async (dispatch, getState) => {
    const {currency} = selectOrganization(getState());
    const dealId = createUuid();
    await dispatch(
      enqueueChanges([
        {
          operation: 'convertLead',
          recordId: dealId,
          leadIds: [lead.id],
          fields,
          // The entry keeps this copy if a sync removed the lead while the form was open.
          baseRecord: lead,
          context: {currency},
        },
      ]),
    );
    return dealId;
  };
}

/** `baseDeal` is the deal as the user saw it when they began to edit. */
export function updateDeal(baseDeal, fields) {
  const changedFields = getChangedFields(baseDeal, fields);
  const change = {
    operation: 'updateDeal',
    recordId: baseDeal.id,
    leadIds: [baseDeal.leadId],
    fields: changedFields,
    baseRecord: baseDeal,
  };
  return enqueueChanges(Object.keys(changedFields).length > 0 ? [change] : []);
}
