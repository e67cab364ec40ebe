import {COMMON_LOST_REASONS} from '@sunward/domain';
import {useWatch} from 'react-hook-form';
import {ChoiceField, FormTextField} from '../../../design-system';

const REASON_OPTIONS = COMMON_LOST_REASONS.map(reason => ({value: reason, label: reason}));

/** The `lostReason` of `form`: a chip fills in the text, which stays editable. */
export function LostReasonFields({form: {control, setValue, submit}}) {
  const lostReason = useWatch({control, name: 'lostReason'});

  return (
    <>
      <FormTextField
        control={control}
        name="lostReason"
        label="Reason"
        placeholder="Type or choose"
        onDone={submit}
      />
      <ChoiceField
        label="Common reasons"
        options={REASON_OPTIONS}
        value={lostReason}
        onChange={reason =>
          setValue('lostReason', reason, {shouldDirty: true, shouldValidate: true})
        }
      />
    </>
  );
}
