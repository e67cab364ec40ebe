import {SelectField} from './SelectField';
import {useFormPicker} from './useFormPicker';

export function FormSelectField({control, name, ...fieldProps}) {
  const {field, errorProps} = useFormPicker({control, name});
  return (
    <SelectField value={field.value} onChange={field.onChange} {...errorProps} {...fieldProps} />
  );
}
