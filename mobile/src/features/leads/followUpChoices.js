import {getMorningAfterDays, getSnoozedTime} from '@sunward/domain';

/** Returns `{label, time}` for each usual time of a next follow-up. */
export function listNextFollowUpChoices(now) {
  return [
    {label: 'Tomorrow', time: getMorningAfterDays(now, 1)},
    {label: 'In 3 days', time: getMorningAfterDays(now, 3)},
    {label: 'In a week', time: getMorningAfterDays(now, 7)},
  ];
}

/** Returns `{label, time}` for each snooze, counted from the follow-up or, if overdue, from `now`. */
export function listSnoozeChoices(nextFollowUpAt, now) {
  const start = new Date(Math.max(now, new Date(nextFollowUpAt)));
  return [
    {label: '1 hour', time: getSnoozedTime(start, {hours: 1})},
    {label: '1 day', time: getSnoozedTime(start, {days: 1})},
    {label: '1 week', time: getSnoozedTime(start, {days: 7})},
  ];
}
