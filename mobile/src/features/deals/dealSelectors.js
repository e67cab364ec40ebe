import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {countInactiveDays, isDealStale} from '@sunward/domain';
import {createSortedRecordsSelector, selectRecord, selectRecords} from '../../sync/recordSelectors';
import {compareText} from '../../utils/compareText';

// Sorts after every ISO 8601 date and instant.
const NO_DATE = 'none';

/** Orders open deals first, by the nearest close date, then closed deals, latest first. */
export function compareDeals(left, right) {
  return (
    compareText(right.closedAt ?? NO_DATE, left.closedAt ?? NO_DATE) ||
    compareText(left.expectedCloseAt ?? NO_DATE, right.expectedCloseAt ?? NO_DATE) ||
    compareText(right.createdAt, left.createdAt) ||
    compareText(left.id, right.id)
  );
}

export const selectSortedDeals = createSortedRecordsSelector('deals', compareDeals);
export const selectDeal = (state, dealId) => selectRecord(state, 'deals', dealId);

/** Returns the stage changes of the deal `dealId`, newest first. */
export const selectStageChanges = createSelector(
  [state => selectRecords(state, 'stageChanges'), (_state, dealId) => dealId],
  (stageChanges, dealId) =>
    stageChanges
      .filter(stageChange => stageChange.dealId === dealId)
      .sort((left, right) => compareText(right.at, left.at)),
);

/** Returns the selector of a Map from each `parentAttribute` value of `type` to its latest `at`. */
function createLatestTimesSelector(type, parentAttribute) {
  const indexLatestTimes = lruMemoize(records => {
    const latestTimes = new Map();
    for (const {[parentAttribute]: parentId, at} of records) {
      if (at > (latestTimes.get(parentId) ?? '')) latestTimes.set(parentId, at);
    }
    return latestTimes;
  });
  return state => indexLatestTimes(selectRecords(state, type));
}

const selectLatestActivityTimes = createLatestTimesSelector('activities', 'parentId');
const selectLatestStageChangeTimes = createLatestTimesSelector('stageChanges', 'dealId');

/** Returns the inactive days of a stale `deal`, otherwise null. Its lead's activities count too. */
export function selectStaleDayCount(state, deal, now) {
  const activityTimes = selectLatestActivityTimes(state);
  const lastActiveAt = [
    activityTimes.get(deal.id),
    activityTimes.get(deal.leadId),
    selectLatestStageChangeTimes(state).get(deal.id),
  ].reduce((latestTime, time) => (time > latestTime ? time : latestTime), deal.createdAt);
  const nextFollowUpAt = selectRecord(state, 'leads', deal.leadId)?.nextFollowUpAt ?? null;
  return isDealStale({stage: deal.stage, lastActiveAt, nextFollowUpAt}, now)
    ? countInactiveDays(lastActiveAt, now)
    : null;
}
