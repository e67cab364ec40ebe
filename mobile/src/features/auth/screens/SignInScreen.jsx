import {signInSchema} from '@sunward/domain';
import {useDispatch, useSelector} from 'react-redux';
import {Banner, Button, FormTextField} from '../../../design-system';
import {LockIcon, MailIcon} from '../../../design-system/icons';
import {selectSignOutMessage} from '../../../sync/sessionSlice';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {SupportLink} from '../../contact/SupportLink';
import {signIn} from '../authThunks';
import {AuthFrame} from '../components/AuthFrame';

export function SignInScreen({navigation}) {
  const dispatch = useDispatch();
  const signOutMessage = useSelector(selectSignOutMessage);
  const form = useValidatedForm({
    schema: signInSchema,
    defaultValues: {email: '', password: ''},
    onSubmit: credentials => dispatch(signIn(credentials)),
  });
  const errorMessage = form.submitError ?? (form.formState.isSubmitted ? null : signOutMessage);

  return (
    <AuthFrame
      title="Sign in"
      subtitle="For team members and partners"
      footer={
        <Button variant="text" label="Browse the catalog" onPress={() => navigation.goBack()} />
      }>
      {errorMessage ? <Banner tone="error" isCompact title={errorMessage} /> : null}
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        icon={MailIcon}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        onNext={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        icon={LockIcon}
        isPassword
        autoComplete="current-password"
        onDone={form.submit}
      />
      <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
      <SupportLink prompt="Trouble signing in?" />
    </AuthFrame>
  );
}
