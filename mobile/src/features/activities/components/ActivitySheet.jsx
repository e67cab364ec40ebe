import {ACTIVITY_TYPE_LABELS, activityContentSchema} from '@sunward/domain';
import {Button, FormChoiceField, FormTextField, Sheet} from '../../../design-system';
import {DraftBanner} from '../../forms/DraftBanner';
import {SubmitError} from '../../forms/SubmitError';
import {toOptions} from '../../forms/toOptions';
import {useFormDraft} from '../../forms/useFormDraft';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {ACTIVITY_APPEARANCE} from '../activityAppearance';

const TYPE_OPTIONS = toOptions(ACTIVITY_TYPE_LABELS).map(option => ({
  ...option,
  icon: ACTIVITY_APPEARANCE[option.value].icon,
}));
const EMPTY_VALUES = {type: 'call', text: ''};

/**
 * Collects `{type, text}` for `onSubmit`. Unsaved text stays on the device under `draftName`, with a
 * copy of `lead` if it is given.
 */
export function ActivitySheet({
  isOpen,
  title = 'Log activity',
  draftName,
  lead,
  defaultValues = EMPTY_VALUES,
  onSubmit,
  onClose,
}) {
  const form = useValidatedForm({
    schema: activityContentSchema,
    defaultValues,
    onSubmit,
    onSaved: () => {
      onClose();
      form.reset(defaultValues);
    },
  });
  const draft = useFormDraft(draftName, form, {shouldKeepOnUnmount: true, metadata: {lead}});

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      footer={<Button label="Save activity" isLoading={form.isSubmitting} onPress={form.submit} />}>
      <SubmitError form={form} />
      <DraftBanner draft={draft} />
      <FormChoiceField control={form.control} name="type" label="Type" options={TYPE_OPTIONS} />
      <FormTextField control={form.control} name="text" label="What happened" multiline />
    </Sheet>
  );
}
