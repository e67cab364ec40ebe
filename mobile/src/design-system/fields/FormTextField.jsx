import {TextField} from './TextField';
import {useFormField} from './useFormField';

function getReturnKeyProps({onNext, onDone}) {
  if (onNext)
    return {returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => onNext()};
  if (onDone) return {returnKeyType: 'done', onSubmitEditing: () => onDone()};
  return null;
}

/** `onNext` gives the keyboard a Next key and `onDone` a Done key. The form holds the typed text. */
export function FormTextField({control, name, onNext, onDone, ...textFieldProps}) {
  const {field, errorProps} = useFormField({control, name});

  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...errorProps}
      {...getReturnKeyProps({onNext, onDone})}
      {...textFieldProps}
    />
  );
}
