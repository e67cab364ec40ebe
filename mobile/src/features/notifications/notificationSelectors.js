import {createSelector} from '@reduxjs/toolkit';
import {createSortedRecordsSelector} from '../../sync/recordSelectors';
import {compareText} from '../../utils/compareText';

function compareNewestFirst(left, right) {
  return compareText(right.at, left.at) || compareText(left.id, right.id);
}

/** Returns the user's notifications, newest first. */
export const selectNotifications = createSortedRecordsSelector('notifications', compareNewestFirst);

export const selectUnreadNotifications = createSelector([selectNotifications], notifications =>
  notifications.filter(notification => !notification.read),
);

export function selectUnreadCount(state) {
  return selectUnreadNotifications(state).length;
}
