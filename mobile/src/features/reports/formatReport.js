import {format, isSameDay, isSameMonth, parseISO, subMilliseconds} from 'date-fns';

/** Returns "1–31 Jan" or "28 Dec – 3 Jan" for a range whose `to` is exclusive. */
export function formatRange({from, to}) {
  const firstDay = parseISO(from);
  const lastDay = subMilliseconds(parseISO(to), 1);
  const lastDayText = format(lastDay, 'd MMM');
  if (isSameDay(firstDay, lastDay)) return lastDayText;
  return isSameMonth(firstDay, lastDay)
    ? `${format(firstDay, 'd')}–${lastDayText}`
    : `${format(firstDay, 'd MMM')} – ${lastDayText}`;
}

export function formatInteger(count) {
  return count.toLocaleString('en');
}
