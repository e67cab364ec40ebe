import {
  addDays,
  addMonths,
  addQuarters,
  addWeeks,
  format,
  startOfDay,
  startOfISOWeek,
  startOfMonth,
  startOfQuarter,
} from 'date-fns';

const PERIOD_FUNCTIONS = {
  day: {getStart: startOfDay, addPeriods: addDays},
  week: {getStart: startOfISOWeek, addPeriods: addWeeks},
  month: {getStart: startOfMonth, addPeriods: addMonths},
  quarter: {getStart: startOfQuarter, addPeriods: addQuarters},
};

/**
 * Returns `{from, to}` as ISO instants for the `period` that contains `now`, shifted by `offset`
 * periods. Periods follow the local time zone, weeks start on Monday and `to` is exclusive.
 */
export function getPeriodRange(period, now, offset = 0) {
  const {getStart, addPeriods} = PERIOD_FUNCTIONS[period];
  return {
    from: getStart(addPeriods(now, offset)).toISOString(),
    to: getStart(addPeriods(now, offset + 1)).toISOString(),
  };
}

export function isInRange(time, {from, to}) {
  return time !== null && time >= from && time < to;
}

/** Returns the local calendar date of `date` as YYYY-MM-DD. */
export function formatLocalDate(date) {
  return format(date, 'yyyy-MM-dd');
}
