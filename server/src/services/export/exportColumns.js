import {TZDate} from '@date-fns/tz';
import {
  DEAL_STAGE_LABELS,
  getLeadName,
  IMPORT_FIELD_LABELS as LABELS,
  LEAD_SOURCE_LABELS,
  LEAD_STATUS_LABELS,
  toMajorUnits,
} from '@sunward/domain';

function formatTime(time, timeZone) {
  return time && new TZDate(time, timeZone).toISOString();
}

// "6.625" is a thousands group in a decimal-comma region; "6.6250" is a decimal everywhere.
function formatDecimal(number) {
  return /\.\d{3}$/.test(String(number)) ? number.toFixed(4) : number;
}

/** The `[header, getValue(record, timeZone)]` pairs of a lead export. */
export const LEAD_COLUMNS = [
  [LABELS.firstName, lead => lead.firstName],
  [LABELS.lastName, lead => lead.lastName],
  [LABELS.company, lead => lead.company],
  [LABELS.phone, lead => lead.phone],
  [LABELS.email, lead => lead.email],
  [LABELS.address, lead => lead.address],
  [LABELS.postcode, lead => lead.postcode],
  [LABELS.status, lead => LEAD_STATUS_LABELS[lead.status]],
  [LABELS.systemSizeKw, lead => formatDecimal(lead.systemSizeKw)],
  [LABELS.nextFollowUpAt, (lead, timeZone) => formatTime(lead.nextFollowUpAt, timeZone)],
  [LABELS.notes, lead => lead.notes],
  [LABELS.createdAt, (lead, timeZone) => formatTime(lead.createdAt, timeZone)],
  ['Source', lead => LEAD_SOURCE_LABELS[lead.source]],
  ['Owner', lead => lead.ownerName],
];

export const DEAL_COLUMNS = [
  ['Title', deal => deal.title],
  ['Lead', deal => getLeadName(deal)],
  ['Company', deal => deal.company],
  ['Stage', deal => DEAL_STAGE_LABELS[deal.stage]],
  ['Value', deal => toMajorUnits(deal.value, deal.currency)],
  ['Currency', deal => deal.currency],
  ['Probability (%)', deal => deal.probability],
  ['Expected close', deal => deal.expectedCloseAt],
  ['Closed', (deal, timeZone) => formatTime(deal.closedAt, timeZone)],
  ['Lost reason', deal => deal.lostReason],
  ['Created', (deal, timeZone) => formatTime(deal.createdAt, timeZone)],
  ['Owner', deal => deal.ownerName],
];
