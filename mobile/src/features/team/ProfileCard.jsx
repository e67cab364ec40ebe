import {ROLE_LABELS} from '@sunward/domain';
import {Avatar, Badge, Card, Row, Stack, Text, useLayout} from '../../design-system';

export function ProfileCard({user}) {
  const {isLargeText} = useLayout();
  return (
    <Card>
      <Row gap="md">
        {isLargeText ? null : <Avatar name={user.name} size={56} />}
        <Stack gap="xxs" flex={1}>
          <Text variant="heading">{user.name}</Text>
          <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
          <Row wrap gap="xs">
            <Badge label={ROLE_LABELS[user.role]} tone="primary" />
            {user.isAdmin ? <Badge label="Administrator" tone="info" /> : null}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
