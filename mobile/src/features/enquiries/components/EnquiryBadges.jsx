import {ENQUIRY_KIND_LABELS, ENQUIRY_STATUS_LABELS, isResponseOverdue} from '@sunward/domain';
import {Badge, Row} from '../../../design-system';
import {CheckIcon, ClockIcon} from '../../../design-system/icons';
import {formatWaitingTime} from '../formatWaitingTime';

function getStatusBadgeProps({status, createdAt}, now) {
  const label = ENQUIRY_STATUS_LABELS[status];
  if (status === 'converted') return {label, tone: 'success', icon: CheckIcon};
  if (status === 'closed') return {label};
  return {
    label: `Waiting ${formatWaitingTime(createdAt, now)}`,
    tone: isResponseOverdue(createdAt, now) ? 'error' : 'neutral',
    icon: ClockIcon,
  };
}

/** The kind of an enquiry, then its age while it is open or else its status, then `children`. */
export function EnquiryBadges({enquiry, now, children}) {
  return (
    <Row wrap gap="xs">
      <Badge
        label={ENQUIRY_KIND_LABELS[enquiry.kind]}
        tone={enquiry.kind === 'quote' ? 'primary' : 'info'}
      />
      <Badge {...getStatusBadgeProps(enquiry, now)} />
      {children}
    </Row>
  );
}
