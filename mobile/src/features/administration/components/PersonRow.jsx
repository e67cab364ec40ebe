import {Avatar, Card, Row, Stack, Text} from '../../../design-system';
import {joinDetails} from '../../../utils/formatText';
import {PersonBadges} from './PersonBadges';

export function PersonRow({person, isSelected, onPress}) {
  return (
    <Card isSelected={isSelected} onPress={() => onPress(person.id)}>
      <Row gap="md" align="flex-start">
        <Avatar name={person.name} tone={person.active ? undefined : 'neutral'} />
        <Stack gap="xs" flex={1}>
          <Stack gap="none">
            <Text variant="bodyBold" numberOfLines={1}>
              {person.name}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {joinDetails(person.teamName, person.email)}
            </Text>
          </Stack>
          <PersonBadges person={person} />
        </Stack>
      </Row>
    </Card>
  );
}
