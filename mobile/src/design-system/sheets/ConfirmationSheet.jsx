import {Button} from '../components/Button';
import {Text} from '../components/Text';
import {Sheet} from './Sheet';
import {useActionAfterClose} from './useActionAfterClose';

/** `onConfirm` runs after the sheet has closed. `onClose` runs for both answers. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
  onClosed,
  children,
  ...sheetProps
}) {
  const {closeWithAction, handleClosed} = useActionAfterClose({onClose, onClosed});

  const footer = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => closeWithAction(onConfirm)}
      />
      <Button variant="outline" label={cancelLabel} onPress={() => onClose()} />
    </>
  );

  return (
    <Sheet onClose={onClose} onClosed={handleClosed} footer={footer} {...sheetProps}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
