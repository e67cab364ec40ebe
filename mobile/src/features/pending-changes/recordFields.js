import {
  ACTIVITY_TYPE_LABELS,
  DEAL_STAGE_LABELS,
  LEAD_STATUS_LABELS,
  ORIENTATION_LABELS,
  PHASE_COUNT_LABELS,
  ROOF_TYPE_LABELS,
  SHADING_LABELS,
  STOREY_COUNT_LABELS,
} from '@sunward/domain';
import {formatDate, formatDateTime} from '../../utils/formatDate';
import {formatSystemSize, joinDetails} from '../../utils/formatText';

const formatAmount = (amount, {formatMoney}) => formatMoney(amount);

function formatLines(lines, {formatMoney}) {
  const lineTexts = lines.map(
    ({quantity, description, unitPrice}) =>
      `${quantity} × ${description} at ${formatMoney(unitPrice)}`,
  );
  return lineTexts.join('\n') || 'No items';
}

function formatEstimate({systemSizeKw, regionName, annualUsageKwh}) {
  return joinDetails(formatSystemSize(systemSizeKw), regionName, `${annualUsageKwh} kWh a year`);
}

/**
 * How each field of an outbox entry is shown. `formatValue(value, formatters)` receives the members
 * of `useRegionalSettings` and `getUserName`. A field that is not listed is not shown.
 */
export const RECORD_FIELDS = {
  firstName: {label: 'First name'},
  lastName: {label: 'Last name'},
  company: {label: 'Company'},
  phone: {label: 'Phone', formatValue: (phone, {formatPhone}) => formatPhone(phone)},
  email: {label: 'Email'},
  address: {label: 'Address'},
  postcode: {label: 'Postcode'},
  status: {label: 'Status', formatValue: status => LEAD_STATUS_LABELS[status]},
  systemSizeKw: {label: 'System size', formatValue: formatSystemSize},
  nextFollowUpAt: {label: 'Next follow-up', formatValue: time => formatDateTime(time)},
  notes: {label: 'Notes'},
  ownerId: {label: 'Owner', formatValue: (userId, {getUserName}) => getUserName(userId)},
  type: {label: 'Type', formatValue: type => ACTIVITY_TYPE_LABELS[type]},
  text: {label: 'What happened'},
  title: {label: 'Title'},
  value: {label: 'Value', formatValue: formatAmount},
  stage: {label: 'Stage', formatValue: stage => DEAL_STAGE_LABELS[stage]},
  probability: {label: 'Probability', formatValue: probability => `${probability}%`},
  expectedCloseAt: {label: 'Close date', formatValue: date => formatDate(date)},
  lostReason: {label: 'Lost reason'},
  roofType: {label: 'Roof type', formatValue: roofType => ROOF_TYPE_LABELS[roofType]},
  storeyCount: {label: 'Storeys', formatValue: count => STOREY_COUNT_LABELS[count]},
  orientation: {label: 'Orientation', formatValue: orientation => ORIENTATION_LABELS[orientation]},
  shading: {label: 'Shading', formatValue: shading => SHADING_LABELS[shading]},
  phaseCount: {label: 'Supply', formatValue: count => PHASE_COUNT_LABELS[count]},
  lines: {label: 'Items', formatValue: formatLines},
  discount: {label: 'Discount', formatValue: formatAmount},
  rebate: {label: 'Rebate', formatValue: formatAmount},
  taxPercent: {label: 'Tax rate', formatValue: percent => `${percent}%`},
  expiresOn: {label: 'Valid until', formatValue: date => formatDate(date)},
  estimate: {label: 'Savings estimate', formatValue: formatEstimate},
};
