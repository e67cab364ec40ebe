import {addDays, startOfDay, subMonths, subQuarters, subWeeks} from 'date-fns';
import {object} from 'yup';
import {getPeriodRange} from './periods.js';
import {createDateTimeField, createEnumField, requireValue} from './schemaFields.js';
import {createCrossFieldTest} from './validation.js';

export const REPORT_PERIODS = ['week', 'month', 'quarter'];
const REPORT_SCOPES = ['me', 'team'];

const SUBTRACT_BY_PERIOD = {week: subWeeks, month: subMonths, quarter: subQuarters};

function getRangeErrors({from, to, previousFrom, previousTo}) {
  const fieldErrors = {};
  if (from && to && to <= from) fieldErrors.to = 'Use a time after from';
  if (previousTo && !previousFrom) fieldErrors.previousFrom = 'Send previousFrom with previousTo';
  if (previousFrom && !previousTo) fieldErrors.previousTo = 'Send previousTo with previousFrom';
  if (previousTo <= previousFrom) fieldErrors.previousTo = 'Use a time after previousFrom';
  return fieldErrors;
}

export const reportQuerySchema = object({
  from: requireValue(createDateTimeField(), 'Add the start of the period'),
  to: requireValue(createDateTimeField(), 'Add the end of the period'),
  previousFrom: createDateTimeField(),
  previousTo: createDateTimeField(),
  scope: createEnumField(REPORT_SCOPES),
}).test('ranges', createCrossFieldTest(getRangeErrors));

/**
 * Returns the local `period` that contains `now`, and the range that it is compared with: the
 * previous period up to the end of the same day, since a part never matches a whole period.
 */
export function getReportRanges(period, now) {
  const current = getPeriodRange(period, now);
  const previous = getPeriodRange(period, now, -1);
  const endOfSameDay = addDays(startOfDay(SUBTRACT_BY_PERIOD[period](now, 1)), 1);
  const isLastDay = getPeriodRange('day', now).to === current.to;
  return {
    ...current,
    previousFrom: previous.from,
    previousTo: isLastDay ? previous.to : endOfSameDay.toISOString(),
  };
}

/** Returns the converted share of the leads as a whole percentage, or null without leads. */
export function calculateConversionRate({leadCount, convertedCount}) {
  return leadCount === 0 ? null : Math.round((100 * convertedCount) / leadCount);
}

export function formatConversionRate(conversionRate) {
  return conversionRate === null ? '—' : `${conversionRate}%`;
}
