import {DELETED_LEAD_RETENTION_DAY_COUNT, getLeadName} from '@sunward/domain';
import {differenceInDays, parseISO} from 'date-fns';
import {Avatar, Badge, Button, Card, Row, Stack, Text} from '../../../design-system';
import {UndoIcon} from '../../../design-system/icons';
import {formatDay} from '../../../utils/formatDate';
import {formatCount} from '../../../utils/formatText';
import {useRequestAction} from '../../administration/useRequestAction';
import {describeLeadContact} from '../../leads/describeLeadContact';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {useRestoreDeletedLeadMutation} from '../api';

const WARNING_DAY_COUNT = 5;

function countRemainingDays({deletedAt}) {
  const elapsedDayCount = differenceInDays(new Date(), parseISO(deletedAt));
  return Math.max(1, DELETED_LEAD_RETENTION_DAY_COUNT - elapsedDayCount);
}

export function DeletedLeadRow({lead}) {
  const {formatPhone} = useRegionalSettings();
  const [restoreLead, isRestoring] = useRequestAction(useRestoreDeletedLeadMutation());
  const name = getLeadName(lead);
  const remainingDayCount = countRemainingDays(lead);

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} tone="neutral" />
        <Stack gap="none" flex={1}>
          <Text variant="bodyBold" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {describeLeadContact(lead, formatPhone)}
          </Text>
          <Text variant="caption">{`Deleted: ${formatDay(lead.deletedAt)}`}</Text>
        </Stack>
      </Row>
      <Row wrap justify="space-between">
        <Badge
          label={`${formatCount(remainingDayCount, 'day')} left`}
          tone={remainingDayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral'}
        />
        <Button
          variant="tonal"
          size="small"
          label="Restore"
          aria-label={`Restore ${name}`}
          icon={UndoIcon}
          isLoading={isRestoring}
          onPress={() => restoreLead(lead.id, `${name} restored`)}
        />
      </Row>
    </Card>
  );
}
