import {createSelector} from '@reduxjs/toolkit';
import {createSortedRecordsSelector} from '../../sync/recordSelectors';

function compareNewestFirst(left, right) {
  return Date.parse(right.at) - Date.parse(left.at) || (left.id < right.id ? -1 : 1);
}

/** Returns the user's notifications, newest first. */
export const selectNotifications = createSortedRecordsSelector('notifications', compareNewestFirst);

export const selectUnreadNotifications = createSelector([selectNotifications], notifications =>
  notifications.filter(notification => !notification.read),
);

export function selectUnreadCount(state) {
  return selectUnreadNotifications(state).length;
}
