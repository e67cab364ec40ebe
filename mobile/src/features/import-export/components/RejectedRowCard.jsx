import {Badge, Card, Row, Text} from '../../../design-system';

export function RejectedRowCard({row: {rowNumber, name, message}, tone}) {
  return (
    <Card padding="compact" gap="xs">
      <Row>
        <Text variant="bodyBold" flex={1}>
          {name || 'No name'}
        </Text>
        <Badge label={`Row ${rowNumber}`} tone={tone} />
      </Row>
      <Text variant="secondary">{message}</Text>
    </Card>
  );
}
