import {ACTIVITY_TYPE_LABELS, DEAL_STAGE_LABELS, LEAD_STATUS_LABELS} from '@sunward/domain';
import {formatDate, formatDateTime} from '../../utils/formatDate';
import {formatSystemSize} from '../../utils/formatText';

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
  value: {label: 'Value', formatValue: (amount, {formatMoney}) => formatMoney(amount)},
  stage: {label: 'Stage', formatValue: stage => DEAL_STAGE_LABELS[stage]},
  probability: {label: 'Probability', formatValue: probability => `${probability}%`},
  expectedCloseAt: {label: 'Close date', formatValue: date => formatDate(date)},
  lostReason: {label: 'Lost reason'},
};
