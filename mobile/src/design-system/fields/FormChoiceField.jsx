import {useController} from 'react-hook-form';
import {ChoiceField} from './ChoiceField';

export function FormChoiceField({control, name, ...fieldProps}) {
  const {field, fieldState} = useController({control, name});
  return (
    <ChoiceField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
