import {getLeadName, isFollowUpOverdue} from '@sunward/domain';
import {memo} from 'react';
import {
  Avatar,
  Card,
  Row,
  SelectionMark,
  Stack,
  SwipeAction,
  Text,
  useLayout,
} from '../../../design-system';
import {PhoneIcon} from '../../../design-system/icons';
import {formatAge, formatShortDateTime} from '../../../utils/formatDate';
import {formatSystemSize, joinDetails} from '../../../utils/formatText';
import {useContactActions} from '../../contact/useContactActions';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {getSelectableCardProps} from '../../reassignment/selectionProps';
import {SyncBadge} from '../../sync-status/SyncBadge';
import {describeLeadContact} from '../describeLeadContact';
import {LeadStatusBadge} from './LeadStatusBadge';

function LeadTiming({lead, now}) {
  if (isFollowUpOverdue(lead.nextFollowUpAt, now))
    return (
      <Text variant="badge" color="error">
        Overdue
      </Text>
    );
  if (!lead.nextFollowUpAt) return <Text variant="caption">{formatAge(lead.createdAt, now)}</Text>;

  const dueTime = formatShortDateTime(lead.nextFollowUpAt, now).replace(/^(Today|Tomorrow)/, day =>
    day.toLowerCase(),
  );
  return <Text variant="badge" color="textSecondary">{`Due ${dueTime}`}</Text>;
}

/** One lead of a list. Swiping it to the right calls the lead. */
export const LeadRow = memo(function LeadRowContent({lead, now, isSelected, ...rowProps}) {
  const {isLargeText} = useLayout();
  const {formatPhone} = useRegionalSettings();
  const {callPhone} = useContactActions();
  const name = getLeadName(lead);
  const contact = describeLeadContact(lead, formatPhone);
  const isSelecting = rowProps.isChecked !== undefined;

  return (
    <SwipeAction
      icon={PhoneIcon}
      label="Call"
      isDisabled={!lead.phone || isSelecting}
      onAction={() => callPhone(lead.phone, lead.id)}>
      <Card isSelected={isSelected} {...getSelectableCardProps(lead.id, rowProps)}>
        <Row gap="md" align="flex-start">
          {isSelecting ? <SelectionMark isSelected={rowProps.isChecked} /> : null}
          {isLargeText ? null : <Avatar name={name} />}
          <Stack gap="xs" flex={1}>
            <Stack gap="none">
              <Text variant="bodyBold" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="secondary" numberOfLines={1}>
                {joinDetails(contact, formatSystemSize(lead.systemSizeKw))}
              </Text>
            </Stack>
            <Row wrap justify="space-between" gap="xs">
              <Row wrap gap="xs">
                <LeadStatusBadge status={lead.status} />
                <SyncBadge recordId={lead.id} />
              </Row>
              <LeadTiming lead={lead} now={now} />
            </Row>
          </Stack>
        </Row>
      </Card>
    </SwipeAction>
  );
});
