import {useFormPicker} from '../../design-system';

/** Edits a form's array of strings, which `useFieldArray` does not support. */
export function useListField({control, getValues}, name) {
  const {field, errorProps} = useFormPicker({control, name});
  const omitItem = index => field.value.filter((_item, itemIndex) => itemIndex !== index);

  return {
    items: field.value,
    errorProps,
    // An upload ends after later renders, so this reads the form's current value.
    appendItem: item => field.onChange([...new Set([...getValues(name), item])]),
    removeItem: index => field.onChange(omitItem(index)),
    moveItem(index, newIndex) {
      const items = omitItem(index);
      items.splice(newIndex, 0, field.value[index]);
      field.onChange(items);
    },
  };
}
