import {reassignmentChoiceSchema} from '@sunward/domain';
import {useDispatch, useStore} from 'react-redux';
import {Button, Sheet, showToast, useActionAfterClose} from '../../../design-system';
import {formatCount} from '../../../utils/formatText';
import {SubmitError} from '../../forms/SubmitError';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {selectUserName} from '../../team/teamSelectors';
import {RECORD_KINDS} from '../recordKinds';
import {ReassignFields} from './ReassignFields';

const DEFAULT_CHOICES = {ownerId: null, shouldMoveLeads: true};

/** Moves the leads or deals `records` to another owner. `onReassigned` runs once it has closed. */
export function ReassignSheet({isOpen, type, records, subtitle, onReassigned, onClose}) {
  const dispatch = useDispatch();
  const store = useStore();
  const {closeWithAction, handleClosed} = useActionAfterClose({onClose, onClosed: resetForm});
  const {noun, reassignRecords} = RECORD_KINDS[type];
  const countText = formatCount(records.length, noun);

  async function saveReassignment(choices) {
    await dispatch(reassignRecords(records, choices));
    const ownerName = selectUserName(store.getState(), choices.ownerId);
    showToast({message: `${countText} reassigned to ${ownerName}`, tone: 'success'});
  }

  const form = useValidatedForm({
    schema: reassignmentChoiceSchema,
    defaultValues: DEFAULT_CHOICES,
    onSubmit: saveReassignment,
    onSaved: () => closeWithAction(onReassigned),
  });

  function resetForm() {
    form.reset(DEFAULT_CHOICES);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={`Reassign ${records.length === 1 ? noun : countText}`}
      subtitle={subtitle}
      footer={<Button label="Reassign" isLoading={form.isSubmitting} onPress={form.submit} />}
      onClose={onClose}
      onClosed={handleClosed}>
      <SubmitError form={form} />
      <ReassignFields control={form.control} type={type} records={records} />
    </Sheet>
  );
}
