import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmationSheet} from '../../design-system';

/** Asks before the screen closes while `hasUnsavedChanges` is true. */
export function DiscardPrompt({hasUnsavedChanges}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [isOpen, setIsOpen] = useState(false);

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    setBlockedAction(data.action);
    setIsOpen(true);
  });

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setIsOpen(false)}
    />
  );
}
