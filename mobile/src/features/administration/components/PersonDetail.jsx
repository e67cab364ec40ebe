import {useNavigation} from '@react-navigation/native';
import {
  Avatar,
  Card,
  DetailRow,
  Grid,
  IconButton,
  MetricTile,
  Row,
  RowGroup,
  Screen,
  Section,
  Stack,
  Text,
  useLayout,
} from '../../../design-system';
import {HandshakeIcon, PencilIcon, UsersIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {ConnectionBanner} from '../../sync-status/ConnectionBanner';
import {QueryPlaceholder} from '../../sync-status/QueryPlaceholder';
import {useQueryRefresh} from '../../sync-status/useQueryRefresh';
import {useGetPersonQuery} from '../peopleApi';
import {PersonAccessRows} from './PersonAccessRows';
import {PersonBadges} from './PersonBadges';
import {PersonSkeleton} from './PersonSkeleton';
import {PersonStatusRows} from './PersonStatusRows';

/** Without `onBack` it is the detail pane beside the list of people. */
export function PersonDetail({userId, onBack}) {
  const navigation = useNavigation();
  const {isLargeText} = useLayout();
  const personQuery = useGetPersonQuery(userId);
  const refreshProps = useQueryRefresh(personQuery.refetch);
  const person = personQuery.currentData;

  if (!person) {
    return (
      <Screen title="Account" width="narrow" onBack={onBack}>
        <QueryPlaceholder
          subject="this account"
          query={personQuery}
          skeleton={<PersonSkeleton />}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Account"
      width="narrow"
      onBack={onBack}
      banner={onBack ? <ConnectionBanner query={personQuery} /> : null}
      actions={
        <IconButton
          label="Edit"
          icon={PencilIcon}
          onPress={() => navigation.navigate(ROUTES.personForm, {userId})}
        />
      }
      {...refreshProps}>
      <Card>
        <Row gap="md">
          {isLargeText ? null : (
            <Avatar name={person.name} size={56} tone={person.active ? undefined : 'neutral'} />
          )}
          <Stack gap="xs" flex={1}>
            <Text variant="heading">{person.name}</Text>
            <PersonBadges person={person} />
          </Stack>
        </Row>
      </Card>
      <RowGroup>
        <DetailRow label="Email" value={person.email} />
        <DetailRow label="Team" value={person.teamName} />
      </RowGroup>
      <Grid>
        <MetricTile icon={UsersIcon} label="Leads" value={person.leadCount.toLocaleString('en')} />
        <MetricTile
          icon={HandshakeIcon}
          tone="success"
          label="Open deals"
          value={person.openDealCount.toLocaleString('en')}
        />
      </Grid>
      {person.active ? (
        <Section title="Sign-in">
          <PersonAccessRows person={person} />
        </Section>
      ) : null}
      <PersonStatusRows person={person} />
    </Screen>
  );
}
