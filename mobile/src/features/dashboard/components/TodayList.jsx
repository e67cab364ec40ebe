import {useNavigation} from '@react-navigation/native';
import {getLeadName, isFollowUpOverdue} from '@sunward/domain';
import {
  Avatar,
  Card,
  EmptyState,
  IconButton,
  MenuRow,
  RowGroup,
  Section,
  Text,
  useLayout,
} from '../../../design-system';
import {CircleCheckIcon, MailIcon, PhoneIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {formatShortDateTime} from '../../../utils/formatDate';
import {formatSystemSize} from '../../../utils/formatText';
import {useContactActions} from '../../contact/useContactActions';

const MAX_ROW_COUNT = 12;

function FollowUpRow({lead, now}) {
  const navigation = useNavigation();
  const {isLargeText} = useLayout();
  const {callPhone, sendEmail} = useContactActions();
  const name = getLeadName(lead);
  const isOverdue = isFollowUpOverdue(lead.nextFollowUpAt, now);
  const dueTime = formatShortDateTime(lead.nextFollowUpAt, now).replace('Today ', '');
  const detail = isOverdue ? 'Overdue' : (lead.company ?? formatSystemSize(lead.systemSizeKw));

  return (
    <MenuRow
      leading={isLargeText ? null : <Avatar name={name} size={40} />}
      title={name}
      subtitle={
        <>
          <Text variant="label" color={isOverdue ? 'error' : 'textPrimary'}>
            {dueTime}
          </Text>
          {detail ? ` · ${detail}` : null}
        </>
      }
      action={
        lead.phone ? (
          <IconButton
            variant="tonal"
            icon={PhoneIcon}
            label={`Call ${name}`}
            onPress={() => callPhone(lead.phone, lead.id)}
          />
        ) : (
          <IconButton
            variant="tonal"
            icon={MailIcon}
            label={`Email ${name}`}
            onPress={() => sendEmail(lead.email)}
          />
        )
      }
      onPress={() => navigation.navigate(ROUTES.leadDetail, {leadId: lead.id})}
    />
  );
}

/** The overdue and due-today follow-ups, earliest first. */
export function TodayList({leads, hasLeads, now, onSeeAll}) {
  const navigation = useNavigation();

  if (leads.length === 0) {
    return (
      <Section title="Today">
        <Card>
          <EmptyState
            isCompact
            icon={CircleCheckIcon}
            tone="success"
            title="No follow-ups due today"
            message={
              hasLeads
                ? 'You are all caught up.'
                : 'Add a lead and plan a follow-up to see it here.'
            }
            actionLabel={hasLeads ? undefined : 'Add a lead'}
            onAction={() => navigation.navigate(ROUTES.leadForm)}
          />
        </Card>
      </Section>
    );
  }
  return (
    <Section
      title="Today"
      actionLabel={leads.length > MAX_ROW_COUNT ? `See all ${leads.length}` : 'See all'}
      onAction={onSeeAll}>
      <RowGroup>
        {leads.slice(0, MAX_ROW_COUNT).map(lead => (
          <FollowUpRow key={lead.id} lead={lead} now={now} />
        ))}
      </RowGroup>
    </Section>
  );
}
