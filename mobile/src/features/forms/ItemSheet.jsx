import {useEffectEvent, useLayoutEffect} from 'react';
import {Button, Grid, Sheet} from '../../design-system';
import {useValidatedForm} from './useValidatedForm';

/**
 * Edits one item of a list that a larger form holds. `renderFields(form)` draws the fields, and
 * `onSave(item)` receives their normalised values. `onRemove` is absent for a new item.
 * `schema`, `context` and `defaultValues` are those of `useValidatedForm`.
 */
export function ItemSheet({
  isOpen,
  title,
  submitLabel,
  schema,
  context,
  defaultValues,
  renderFields,
  onSave,
  onRemove,
  onClose,
}) {
  const form = useValidatedForm({
    schema,
    context,
    defaultValues,
    onSubmit: item => item,
    onSaved: item => {
      onSave(item);
      onClose();
    },
  });

  // One form serves every item of the list.
  const resetForm = useEffectEvent(() => form.reset(defaultValues));
  useLayoutEffect(() => {
    if (isOpen) resetForm();
  }, [isOpen]);

  function handleRemove() {
    onRemove();
    onClose();
  }

  const saveButton = <Button label={submitLabel} onPress={form.submit} />;
  const footer = onRemove ? (
    <Grid>
      <Button variant="danger" label="Remove" onPress={handleRemove} />
      {saveButton}
    </Grid>
  ) : (
    saveButton
  );

  return (
    <Sheet isOpen={isOpen} title={title} footer={footer} onClose={onClose}>
      {renderFields(form)}
    </Sheet>
  );
}
