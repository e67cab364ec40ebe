import {useImperativeHandle} from 'react';
import {Keyboard} from 'react-native';
import {useFormField} from './useFormField';

/** `useFormField` for a field without a text input. */
export function useFormPicker({control, name}) {
  const formField = useFormField({control, name});
  // A failed submit focuses the first invalid field that has `focus`, which must not be a later one.
  useImperativeHandle(formField.field.ref, () => ({focus: () => Keyboard.dismiss()}), []);
  return formField;
}
