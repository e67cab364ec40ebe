import {differenceInMinutes, parseISO} from 'date-fns';
import {formatCount} from '../../utils/formatText';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Returns "12 min", "3 hours" or "2 days" since `createdAt`, and at least "1 min". */
export function formatWaitingTime(createdAt, now) {
  const minuteCount = Math.max(1, differenceInMinutes(now, parseISO(createdAt)));
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min`;
  return minuteCount < MINUTES_PER_DAY
    ? formatCount(Math.floor(minuteCount / MINUTES_PER_HOUR), 'hour')
    : formatCount(Math.floor(minuteCount / MINUTES_PER_DAY), 'day');
}
