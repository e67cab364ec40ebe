import {useState} from 'react';
import {ConfirmationSheet, IconButton} from '../../../design-system';
import {TrashIcon} from '../../../design-system/icons';
import {useSaveAction} from '../../forms/useSaveAction';
import {removeRequest} from '../requestOutbox';

export function RemoveRequestButton({request, onRemoved}) {
  const saveAction = useSaveAction();
  const [isOpen, setIsOpen] = useState(false);

  async function handleConfirm() {
    if (await saveAction(removeRequest(request.id))) onRemoved();
  }

  return (
    <>
      <IconButton icon={TrashIcon} label="Remove request" onPress={() => setIsOpen(true)} />
      <ConfirmationSheet
        isOpen={isOpen}
        title="Remove from this device?"
        message={
          request.status === 'sent'
            ? 'Our team keeps your request and will still be in touch.'
            : 'This request has not reached our team, so nobody will answer it.'
        }
        confirmLabel="Remove"
        isDestructive
        onConfirm={handleConfirm}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
