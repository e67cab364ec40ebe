import {DetailRow, RowGroup} from '../../../design-system';
import {useRegionalSettings} from '../../organization/useRegionalSettings';

/** The details that a visitor entered. */
export function RequestSummary({fields}) {
  const {formatPhone} = useRegionalSettings();
  const valuesByLabel = {
    Product: fields.productName,
    Quantity: fields.quantity,
    'Site postcode': fields.postcode,
    Name: fields.name,
    Phone: fields.phone && formatPhone(fields.phone),
    Email: fields.email,
    Message: fields.message,
  };

  return (
    <RowGroup>
      {Object.entries(valuesByLabel)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <DetailRow key={label} label={label} value={String(value)} />
        ))}
    </RowGroup>
  );
}
