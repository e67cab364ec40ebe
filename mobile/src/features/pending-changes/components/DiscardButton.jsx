import {useState} from 'react';
import {Button, ConfirmationSheet} from '../../../design-system';

export function DiscardButton({title, message, onDiscard}) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="danger" size="small" label="Discard" onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={title}
        message={message}
        confirmLabel="Discard for good"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
