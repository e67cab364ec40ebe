import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  isSameYear,
  parseISO,
} from 'date-fns';

const NEARBY_DAY_NAMES = {'-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow'};

/** Returns "8:30 am", with a no-break space so that "am" never wraps alone. */
export function formatTime(time) {
  return format(parseISO(time), 'h:mm\u00A0aaa');
}

/** Returns "15 Mar", with the year if it is not that of `now`. A date-only `time` is local. */
export function formatDate(time, now = new Date()) {
  const date = parseISO(time);
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "Today", "Yesterday", "Tomorrow" or "Mon 11 Jan". */
export function formatDay(time, now = new Date()) {
  const date = parseISO(time);
  return (
    NEARBY_DAY_NAMES[differenceInCalendarDays(date, now)] ??
    `${format(date, 'EEE')} ${formatDate(time, now)}`
  );
}

/** Returns "Today 8:30 am" or "Mon 11 Jan 3:12 pm". */
export function formatDateTime(time, now = new Date()) {
  return `${formatDay(time, now)} ${formatTime(time)}`;
}

/** Returns the shortest clear form: the time for a day next to `now`, otherwise the date. */
export function formatShortDateTime(time, now = new Date()) {
  const isNearby = differenceInCalendarDays(parseISO(time), now) in NEARBY_DAY_NAMES;
  return isNearby ? formatDateTime(time, now) : formatDate(time, now);
}

/** Returns "Just now" or "12 min ago" within the hour, otherwise as `formatShortDateTime`. */
export function formatAge(time, now = new Date()) {
  const minuteCount = differenceInMinutes(now, parseISO(time));
  if (minuteCount < 1) return 'Just now';
  return minuteCount < 60 ? `${minuteCount} min ago` : formatShortDateTime(time, now);
}
