import {MAX_READ_BATCH_SIZE} from '@sunward/domain';
import {enqueueChanges} from '../../sync/enqueueChanges';
import {selectRecord} from '../../sync/recordSelectors';
import {selectUnreadNotifications} from './notificationSelectors';

function buildReadChange(ids) {
  return {operation: 'markNotificationsRead', recordId: ids[0], leadIds: [], fields: {ids}};
}

export function markNotificationRead(id) {
  return async (dispatch, getState) => {
    if (selectRecord(getState(), 'notifications', id)?.read) return;
    await dispatch(enqueueChanges([buildReadChange([id])]));
  };
}

/** Sends the ids that the device holds, so a notification that it has not received stays unread. */
export function markAllNotificationsRead() {
  return (dispatch, getState) => {
    const ids = selectUnreadNotifications(getState()).map(({id}) => id);
    const changes = [];
    for (let start = 0; start < ids.length; start += MAX_READ_BATCH_SIZE) {
      changes.push(buildReadChange(ids.slice(start, start + MAX_READ_BATCH_SIZE)));
    }
    return dispatch(enqueueChanges(changes));
  };
}
