import {ROLE_LABELS} from '@sunward/domain';
import {StyleSheet} from 'react-native';
import {Badge, Row} from '../../../design-system';

export function PersonBadges({person}) {
  return (
    <Row wrap gap="xs" style={styles.badges}>
      <Badge label={ROLE_LABELS[person.role]} tone={person.active ? 'primary' : 'neutral'} />
      {person.isAdmin ? <Badge label="Administrator" tone="info" /> : null}
      {person.active ? null : <Badge label="Inactive" tone="error" />}
      {person.active && !person.hasPassword ? (
        <Badge label="No password yet" tone="warning" />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({badges: {flexShrink: 1}});
