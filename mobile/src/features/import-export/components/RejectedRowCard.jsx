import {Text} from '../../../design-system';
import {GridCard} from './GridCard';
import {RowHeading} from './RowHeading';

export function RejectedRowCard({row: {rowNumber, name, message}, tone}) {
  return (
    <GridCard gap="xs">
      <RowHeading name={name} rowNumber={rowNumber} tone={tone} />
      <Text variant="secondary">{message}</Text>
    </GridCard>
  );
}
