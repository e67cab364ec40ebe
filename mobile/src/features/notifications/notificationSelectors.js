import {createSelector} from '@reduxjs/toolkit';
import {selectRecords} from '../../sync/recordSelectors';

export const selectUnreadCount = createSelector(
  [state => selectRecords(state, 'notifications')],
  notifications => notifications.filter(notification => !notification.read).length,
);
