import {lostReasonSchema} from '@sunward/domain';
import {useDispatch} from 'react-redux';
import {Button, Sheet, showToast} from '../../../design-system';
import {SubmitError} from '../../forms/SubmitError';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {updateDeal} from '../dealChanges';
import {LostReasonFields} from './LostReasonFields';

const EMPTY_VALUES = {lostReason: ''};

/** Moves `deal` to 'lost' with a reason. Closing it without saving keeps what was typed. */
export function LostReasonSheet({deal, isOpen, onClose}) {
  const dispatch = useDispatch();
  const form = useValidatedForm({
    schema: lostReasonSchema,
    defaultValues: EMPTY_VALUES,
    onSubmit: ({lostReason}) => dispatch(updateDeal(deal, {stage: 'lost', lostReason})),
    onSaved: () => {
      onClose();
      form.reset(EMPTY_VALUES);
      showToast({message: 'Marked as lost'});
    },
  });

  return (
    <Sheet
      isOpen={isOpen}
      title="Why was it lost?"
      subtitle={deal.title}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label="Mark as lost"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <SubmitError form={form} />
      <LostReasonFields form={form} />
    </Sheet>
  );
}
