import {Card, DetailRow, RowGroup, Text} from '../../../design-system';
import {formatDateTime} from '../../../utils/formatDate';
import {useRegionalSettings} from '../../organization/useRegionalSettings';

export function EnquiryFields({enquiry, now}) {
  const {formatPhone} = useRegionalSettings();
  const values = {
    Product: enquiry.productName,
    Quantity: enquiry.quantity?.toLocaleString('en'),
    'Site postcode': enquiry.postcode,
    Phone: enquiry.phone && formatPhone(enquiry.phone),
    Email: enquiry.email,
    Reference: enquiry.reference,
    Received: formatDateTime(enquiry.createdAt, now),
  };

  return (
    <>
      {enquiry.message ? (
        <Card gap="xs">
          <Text variant="secondary">Message</Text>
          <Text selectable>{enquiry.message}</Text>
        </Card>
      ) : null}
      <RowGroup>
        {Object.entries(values).map(([label, value]) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </RowGroup>
    </>
  );
}
