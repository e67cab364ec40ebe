import {ActionTile} from '../../../design-system';
import {NotebookPenIcon} from '../../../design-system/icons';
import {ContactTiles} from '../../contact/ContactTiles';

export function LeadActionTiles({lead: {id, phone, email}, onLogActivity}) {
  return (
    <ContactTiles phone={phone} email={email} leadId={id}>
      <ActionTile icon={NotebookPenIcon} label="Log activity" onPress={onLogActivity} />
    </ContactTiles>
  );
}
