import {LEAD_STATUS_LABELS} from '@sunward/domain';
import {Badge} from '../../../design-system';

const TONE_BY_STATUS = {
  new: 'primary',
  contacted: 'warning',
  qualified: 'info',
  unqualified: 'neutral',
  converted: 'success',
};

export function LeadStatusBadge({status, ...badgeProps}) {
  return <Badge label={LEAD_STATUS_LABELS[status]} tone={TONE_BY_STATUS[status]} {...badgeProps} />;
}
