import {MIN_PASSWORD_LENGTH, setPasswordSchema} from '@sunward/domain';
import {useDispatch} from 'react-redux';
import {Button, FormTextField} from '../../../design-system';
import {KeyRoundIcon, LockIcon} from '../../../design-system/icons';
import {SupportLink} from '../../contact/SupportLink';
import {SubmitError} from '../../forms/SubmitError';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {redeemPasswordCode} from '../authThunks';
import {AccountEmailField} from '../components/AccountEmailField';
import {AuthFrame} from '../components/AuthFrame';

export function SetPasswordScreen({navigation, route}) {
  const dispatch = useDispatch();
  const form = useValidatedForm({
    schema: setPasswordSchema,
    defaultValues: {email: route.params?.email ?? '', code: '', password: ''},
    onSubmit: fields => dispatch(redeemPasswordCode(fields)),
  });

  return (
    <AuthFrame
      title="Set your password"
      subtitle="New here, or forgot your password? Ask your administrator for a code."
      footer={
        <Button variant="text" label="Back to sign in" onPress={() => navigation.goBack()} />
      }>
      <SubmitError form={form} />
      <AccountEmailField control={form.control} onNext={() => form.setFocus('code')} />
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        icon={KeyRoundIcon}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
        onNext={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        icon={LockIcon}
        isPassword
        autoComplete="new-password"
        onDone={form.submit}
      />
      <Button label="Save and sign in" isLoading={form.isSubmitting} onPress={form.submit} />
      <SupportLink prompt="No code?" />
    </AuthFrame>
  );
}
