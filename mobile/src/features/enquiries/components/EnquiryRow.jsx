import {memo} from 'react';
import {Avatar, Badge, Button, Card, Row, Stack, Text, useLayout} from '../../../design-system';
import {MailIcon, PhoneIcon, UserCheckIcon} from '../../../design-system/icons';
import {formatShortDateTime} from '../../../utils/formatDate';
import {joinDetails} from '../../../utils/formatText';
import {useContactActions} from '../../contact/useContactActions';
import {useExistingLead} from '../useExistingLead';
import {EnquiryBadges} from './EnquiryBadges';

function describeSubject({productName, quantity, postcode}) {
  const product =
    productName && quantity ? `${quantity.toLocaleString('en')} × ${productName}` : productName;
  return joinDetails(product ?? 'General enquiry', postcode);
}

/** Calls the contact, or emails one who left no phone. */
function ReplyButton({enquiry: {name, phone, email}}) {
  const {callPhone, sendEmail} = useContactActions();
  const action = phone
    ? {icon: PhoneIcon, label: 'Call', onPress: () => callPhone(phone)}
    : {icon: MailIcon, label: 'Email', onPress: () => sendEmail(email)};
  return <Button variant="tonal" size="small" aria-label={`${action.label} ${name}`} {...action} />;
}

export const EnquiryRow = memo(function EnquiryRowContent({enquiry, now, isSelected, onPress}) {
  const {isLargeText} = useLayout();
  const existingLead = useExistingLead(enquiry);
  const {id, name, message, reference, status, createdAt} = enquiry;

  return (
    <Card
      gap="sm"
      isSelected={isSelected}
      onPress={() => onPress(id)}
      footer={
        <Row wrap justify="space-between">
          <Text variant="caption">
            {joinDetails(reference, formatShortDateTime(createdAt, now))}
          </Text>
          {status === 'open' ? <ReplyButton enquiry={enquiry} /> : null}
        </Row>
      }>
      <Row gap="md">
        {isLargeText ? null : <Avatar name={name} />}
        <Stack gap="none" flex={1}>
          <Text variant="bodyBold" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {describeSubject(enquiry)}
          </Text>
        </Stack>
      </Row>
      {message ? (
        <Text variant="secondary" color="textPrimary" numberOfLines={2}>
          {message}
        </Text>
      ) : null}
      <EnquiryBadges enquiry={enquiry} now={now}>
        {existingLead ? <Badge tone="warning" icon={UserCheckIcon} label="Already a lead" /> : null}
      </EnquiryBadges>
    </Card>
  );
});
