import {getLeadName} from '@sunward/domain';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Banner, Button, Card, Row, Text} from '../../../design-system';
import {useSaveAction} from '../../forms/useSaveAction';
import {DiscardButton} from '../../pending-changes/components/DiscardButton';
import {discardOrphanedNote, saveOrphanedNotes} from '../orphanedNotes';

/** Offers to keep a `note` of `selectOrphanedNotes`. `onSaved` receives the new lead's id. */
export function OrphanedNoteCard({note, onSaved}) {
  const dispatch = useDispatch();
  const saveAction = useSaveAction();
  const [isSaving, setIsSaving] = useState(false);
  const name = getLeadName(note.lead);

  async function handleSave() {
    setIsSaving(true);
    const saved = await saveAction(saveOrphanedNotes(note.lead), `${name} saved as a new lead`);
    setIsSaving(false);
    if (saved) onSaved(saved.result);
  }

  return (
    <Card>
      <Banner
        tone="warning"
        title="Your note is not saved"
        message={`${name} was deleted or assigned to someone else.`}
      />
      <Text selectable>{note.text}</Text>
      <Row wrap>
        <Button size="small" label="Save as new lead" isLoading={isSaving} onPress={handleSave} />
        <DiscardButton
          title="Discard this note?"
          message="It is only on this device."
          onDiscard={() => dispatch(discardOrphanedNote(note))}
        />
      </Row>
    </Card>
  );
}
