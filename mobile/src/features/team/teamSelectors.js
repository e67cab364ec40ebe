import {createSelector} from '@reduxjs/toolkit';
import {selectRecord, selectRecords} from '../../sync/recordSelectors';
import {selectCurrentUser} from '../../sync/sessionSlice';

export function selectUserName(state, userId) {
  return selectRecord(state, 'users', userId)?.name ?? 'A former team member';
}

/** Returns the users who can own a record of the signed-in user's team, by name. */
export const selectTeamMembers = createSelector(
  [state => selectRecords(state, 'users'), state => selectCurrentUser(state)?.teamId],
  (users, teamId) =>
    users
      .filter(user => user.active && user.teamId === teamId)
      .sort((left, right) => left.name.localeCompare(right.name)),
);
