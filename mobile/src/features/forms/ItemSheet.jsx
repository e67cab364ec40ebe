import {Button, Grid, Sheet} from '../../design-system';
import {useValidatedForm} from './useValidatedForm';

function ItemForm({schema, context, defaultValues, submitLabel, renderFields, onSave, onRemove}) {
  const form = useValidatedForm({
    schema,
    context,
    defaultValues,
    onSubmit: item => item,
    onSaved: onSave,
  });
  const saveButton = <Button label={submitLabel} onPress={form.submit} />;

  return (
    <>
      {renderFields(form)}
      {onRemove ? (
        <Grid>
          <Button variant="danger" label="Remove" onPress={onRemove} />
          {saveButton}
        </Grid>
      ) : (
        saveButton
      )}
    </>
  );
}

/**
 * Edits one item of a list that a larger form holds. `renderFields(form)` draws the fields, and
 * `onSave(item)` receives their normalised values. `onRemove` is absent for a new item.
 */
export function ItemSheet({isOpen, title, onSave, onRemove, onClose, ...formProps}) {
  function handleSave(item) {
    onSave(item);
    onClose();
  }

  function handleRemove() {
    onRemove();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <ItemForm {...formProps} onSave={handleSave} onRemove={onRemove ? handleRemove : undefined} />
    </Sheet>
  );
}
