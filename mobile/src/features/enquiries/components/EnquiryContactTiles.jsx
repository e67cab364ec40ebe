import {ActionTile, Row} from '../../../design-system';
import {MailIcon, MessageSquareIcon, PhoneIcon} from '../../../design-system/icons';
import {useContactActions} from '../../contact/useContactActions';

export function EnquiryContactTiles({enquiry: {phone, email}}) {
  const {callPhone, sendText, sendEmail} = useContactActions();
  return (
    <Row align="flex-start">
      <ActionTile
        icon={PhoneIcon}
        label="Call"
        isDisabled={!phone}
        onPress={() => callPhone(phone)}
      />
      <ActionTile
        icon={MessageSquareIcon}
        label="Text"
        isDisabled={!phone}
        onPress={() => sendText(phone)}
      />
      <ActionTile
        icon={MailIcon}
        label="Email"
        isDisabled={!email}
        onPress={() => sendEmail(email)}
      />
    </Row>
  );
}
