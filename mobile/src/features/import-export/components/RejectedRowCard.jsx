import {Card, Text} from '../../../design-system';
import {RowHeading} from './RowHeading';

export function RejectedRowCard({row: {rowNumber, name, message}, tone}) {
  return (
    <Card padding="compact" gap="xs">
      <RowHeading name={name} rowNumber={rowNumber} tone={tone} />
      <Text variant="secondary">{message}</Text>
    </Card>
  );
}
