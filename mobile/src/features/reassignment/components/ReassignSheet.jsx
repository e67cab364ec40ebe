import {Sheet, useActionAfterClose} from '../../../design-system';
import {formatCount} from '../../../utils/formatText';
import {RECORD_KINDS} from '../recordKinds';
import {ReassignForm} from './ReassignForm';

/** Moves the leads or deals `records` to another owner. `onReassigned` runs once it has closed. */
export function ReassignSheet({isOpen, type, records, subtitle, onReassigned, onClose}) {
  const {closeWithAction, handleClosed} = useActionAfterClose({onClose});
  const {noun} = RECORD_KINDS[type];

  return (
    <Sheet
      isOpen={isOpen}
      title={`Reassign ${records.length === 1 ? noun : formatCount(records.length, noun)}`}
      subtitle={subtitle}
      onClose={onClose}
      onClosed={handleClosed}>
      <ReassignForm type={type} records={records} onSaved={() => closeWithAction(onReassigned)} />
    </Sheet>
  );
}
