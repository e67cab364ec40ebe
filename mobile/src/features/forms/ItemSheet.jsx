import {useEffectEvent, useLayoutEffect} from 'react';
import {Button, Grid, Sheet} from '../../design-system';
import {useValidatedForm} from './useValidatedForm';

/**
 * Edits one item of a list that a larger form holds. `renderFields(form)` draws the fields, and
 * `onSave(item)` receives their normalised values. `onRemove` is absent for a new item.
 * `schema`, `context` and `defaultValues` are those of `useValidatedForm`.
 * Once a field is edited, only the footer's buttons close the sheet.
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

  const {hasUnsavedChanges} = form;
  const footer = (
    <Grid>
      {onRemove && !hasUnsavedChanges ? (
        <Button variant="danger" label="Remove" onPress={handleRemove} />
      ) : (
        <Button
          variant="outline"
          label={hasUnsavedChanges ? 'Discard' : 'Cancel'}
          onPress={() => onClose()}
        />
      )}
      <Button label={submitLabel} onPress={form.submit} />
    </Grid>
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      footer={footer}
      isDismissible={!hasUnsavedChanges}
      onClose={onClose}>
      {renderFields(form)}
    </Sheet>
  );
}
