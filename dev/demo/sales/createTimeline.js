import {addDays, endOfDay, format, min, roundToNearestMinutes, set, startOfDay} from 'date-fns';

/** Returns functions that give times relative to `now`, in the local time zone. */
export function createTimeline(now) {
  /** The fraction is rounded to a quarter of an hour where that keeps it inside the interval. */
  function interpolateTime(start, end, fraction) {
    const time = new Date(start.getTime() + (end - start) * fraction);
    const roundedTime = roundToNearestMinutes(time, {nearestTo: 15});
    return roundedTime > start && roundedTime < end ? roundedTime : time;
  }

  function getTime(dayOffset, hours, minutes = 0) {
    return set(addDays(now, dayOffset), {hours, minutes, seconds: 0, milliseconds: 0});
  }

  const workdayStart = getTime(0, 7);
  const workdayEnd = getTime(0, 18);
  const todayStart = now > getTime(0, 8) ? workdayStart : startOfDay(now);
  const todayEnd = now < getTime(0, 16) ? workdayEnd : endOfDay(now);

  return {
    now,
    getTime,
    getPastTime: (dayCount, hours, minutes) => min([getTime(-dayCount, hours, minutes), now]),
    getDate: dayOffset => format(addDays(now, dayOffset), 'yyyy-MM-dd'),
    /** At any hour, a `fraction` between 0 and 1 gives a time today that is before `now`. */
    getEarlierToday: fraction => interpolateTime(todayStart, now, fraction),
    /** At any hour, a `fraction` between 0 and 1 gives a time today that is after `now`. */
    getLaterToday: fraction => interpolateTime(now, todayEnd, fraction),
  };
}
