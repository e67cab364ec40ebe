import {getLeadName} from '@sunward/domain';
import {formatCount} from '../../utils/formatText';

/** Returns the name of what `entry` changes, or null when it concerns no lead. */
export function getEntrySubject({operation, fields, baseRecord, lead, leadIds, context}) {
  if (fields.dealIds?.length > 1) return formatCount(fields.dealIds.length, 'deal');
  if (leadIds.length > 1) return formatCount(leadIds.length, 'lead');
  if (operation === 'createLead') return getLeadName({firstName: '', lastName: '', ...fields});
  return fields.title ?? baseRecord?.title ?? context.dealTitle ?? (lead && getLeadName(lead));
}
