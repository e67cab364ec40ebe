import {Avatar, Card, Row, Stack, Text, useLayout} from '../../../design-system';
import {PersonBadges} from './PersonBadges';

export function PersonRow({person, isSelected, onPress}) {
  const {isLargeText} = useLayout();

  return (
    <Card isSelected={isSelected} onPress={() => onPress(person.id)}>
      <Row gap="md" align="flex-start">
        {isLargeText ? null : (
          <Avatar name={person.name} tone={person.active ? undefined : 'neutral'} />
        )}
        <Stack gap="xs" flex={1}>
          <Stack gap="none">
            <Text variant="bodyBold" numberOfLines={isLargeText ? 3 : 2}>
              {person.name}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {person.email}
            </Text>
          </Stack>
          <Row wrap gap="xs" justify="space-between">
            <PersonBadges person={person} />
            <Text variant="caption" numberOfLines={1}>
              {person.teamName}
            </Text>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
