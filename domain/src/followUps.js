import {addDays, addHours, set} from 'date-fns';

const WORKDAY_START_TIME = {hours: 9, minutes: 0, seconds: 0, milliseconds: 0};

/**
 * Returns the time to which a follow-up moves when it is snoozed at `now` by `hours` or `days`.
 * Days are calendar days, so the local time of day holds across a daylight-saving change.
 */
export function getSnoozedTime(now, {hours = 0, days = 0}) {
  return addHours(addDays(now, days), hours).toISOString();
}

/** Returns 9 am local time, `dayCount` days after `now`. */
export function getMorningAfterDays(now, dayCount) {
  return set(addDays(now, dayCount), WORKDAY_START_TIME).toISOString();
}

export function isFollowUpOverdue(nextFollowUpAt, now) {
  return nextFollowUpAt !== null && nextFollowUpAt < now.toISOString();
}
