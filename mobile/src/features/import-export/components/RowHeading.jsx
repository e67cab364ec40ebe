import {Badge, Row, Text} from '../../../design-system';

/** The name in a spreadsheet row, and the row's number, which moves below a long name. */
export function RowHeading({name, rowNumber, tone}) {
  return (
    <Row wrap gap="xs" justify="space-between">
      <Text variant="bodyBold">{name || 'No name'}</Text>
      <Badge label={`Row ${rowNumber}`} tone={tone} />
    </Row>
  );
}
