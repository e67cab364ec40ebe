import {ActionTile, Row} from '../../../design-system';
import {
  MailIcon,
  MessageSquareIcon,
  NotebookPenIcon,
  PhoneIcon,
} from '../../../design-system/icons';
import {useContactActions} from '../../contact/useContactActions';

export function LeadActionTiles({lead: {id, phone, email}, onLogActivity}) {
  const {callPhone, sendText, sendEmail} = useContactActions();
  return (
    <Row align="flex-start">
      <ActionTile
        icon={PhoneIcon}
        label="Call"
        isDisabled={!phone}
        onPress={() => callPhone(phone, id)}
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
      <ActionTile icon={NotebookPenIcon} label="Log activity" onPress={onLogActivity} />
    </Row>
  );
}
