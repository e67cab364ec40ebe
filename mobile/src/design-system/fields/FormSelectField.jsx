import {useController} from 'react-hook-form';
import {SelectField} from './SelectField';

export function FormSelectField({control, name, ...fieldProps}) {
  const {field, fieldState} = useController({control, name});
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
