import {FormTextField} from '../../../design-system';

export function UrlField(textFieldProps) {
  return (
    <FormTextField
      placeholder="https://"
      keyboardType="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
