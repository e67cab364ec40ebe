import {FormTextField} from '../../../design-system';
import {MailIcon} from '../../../design-system/icons';

export function AccountEmailField({control, onNext}) {
  return (
    <FormTextField
      control={control}
      name="email"
      label="Email"
      icon={MailIcon}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      onNext={onNext}
    />
  );
}
