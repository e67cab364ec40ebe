import {v4 as createUuid} from 'uuid';
import {enqueueChanges} from '../../sync/enqueueChanges';

/** Returns the change that logs an activity on a `parent`, which is `{type, id, leadId}`. */
export function buildActivityCreation(parent, {type, text}) {
  return {
    operation: 'createActivity',
    recordId: createUuid(),
    leadIds: [parent.leadId],
    fields: {
      parentType: parent.type,
      parentId: parent.id,
      type,
      text,
      at: new Date().toISOString(),
    },
  };
}

export function logActivity(parent, fields) {
  return enqueueChanges([buildActivityCreation(parent, fields)]);
}
