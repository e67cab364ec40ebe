import {ActionTile, Row} from '../../design-system';
import {MailIcon, MessageSquareIcon, PhoneIcon} from '../../design-system/icons';
import {useContactActions} from './useContactActions';

/** Call, Text and Email, then the tiles in `children`. With `leadId`, a call is one to that lead. */
export function ContactTiles({phone, email, leadId, children}) {
  const {callPhone, sendText, sendEmail} = useContactActions();
  return (
    <Row align="flex-start">
      <ActionTile
        icon={PhoneIcon}
        label="Call"
        isDisabled={!phone}
        onPress={() => callPhone(phone, leadId)}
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
      {children}
    </Row>
  );
}
