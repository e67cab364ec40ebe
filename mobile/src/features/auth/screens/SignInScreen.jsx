import {signInSchema} from '@sunward/domain';
import {useDispatch, useSelector} from 'react-redux';
import {Banner, Button, FormTextField} from '../../../design-system';
import {LockIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {selectSignOutMessage} from '../../../sync/sessionSlice';
import {SupportLink} from '../../contact/SupportLink';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {signIn} from '../authThunks';
import {AccountEmailField} from '../components/AccountEmailField';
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
      <AccountEmailField control={form.control} onNext={() => form.setFocus('password')} />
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
      <Button
        variant="text"
        size="medium"
        label="Set or reset your password"
        onPress={() => navigation.navigate(ROUTES.setPassword, {email: form.getValues('email')})}
      />
      <SupportLink prompt="Trouble signing in?" />
    </AuthFrame>
  );
}
