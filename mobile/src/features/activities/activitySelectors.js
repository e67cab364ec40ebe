import {createSelector} from '@reduxjs/toolkit';
import {selectRecords} from '../../sync/recordSelectors';
import {compareText} from '../../utils/compareText';

/** Returns the activities of the lead or deal with `parentId`, newest first. */
export const selectActivities = createSelector(
  [state => selectRecords(state, 'activities'), (_state, parentId) => parentId],
  (activities, parentId) =>
    activities
      .filter(activity => activity.parentId === parentId)
      .sort((left, right) => compareText(right.at, left.at)),
);
