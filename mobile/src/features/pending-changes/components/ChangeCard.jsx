import {StyleSheet} from 'react-native';
import {Badge, Banner, Card, Row, Stack, Text} from '../../../design-system';
import {formatAge} from '../../../utils/formatDate';
import {joinDetails} from '../../../utils/formatText';
import {SYNC_STATE_BADGES} from '../../sync-status/SyncBadge';

/** The frame of one queued `item`, an outbox entry or an upload. */
export function ChangeCard({item, subject, label, problem, children}) {
  return (
    <Card>
      <Row wrap align="flex-start" justify="space-between">
        <Stack gap="none" style={styles.summary}>
          <Text variant="bodyBold">{subject ?? label}</Text>
          <Text variant="secondary">
            {joinDetails(subject && label, formatAge(item.createdAt))}
          </Text>
        </Stack>
        <Badge {...SYNC_STATE_BADGES[item.status]} />
      </Row>
      {problem ? (
        <Banner isCompact tone={item.status === 'failed' ? 'error' : 'warning'} message={problem} />
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({summary: {flexShrink: 1}});
