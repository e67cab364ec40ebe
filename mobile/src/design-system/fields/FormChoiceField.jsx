import {ChoiceField} from './ChoiceField';
import {useFormPicker} from './useFormPicker';

export function FormChoiceField({control, name, ...fieldProps}) {
  const {field, errorProps} = useFormPicker({control, name});
  return (
    <ChoiceField value={field.value} onChange={field.onChange} {...errorProps} {...fieldProps} />
  );
}
