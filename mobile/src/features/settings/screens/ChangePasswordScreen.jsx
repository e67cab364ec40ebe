import {MIN_PASSWORD_LENGTH, passwordChangeSchema} from '@sunward/domain';
import {useDispatch} from 'react-redux';
import {Banner, Button, FormScreen, FormTextField, showToast} from '../../../design-system';
import {KeyRoundIcon, LockIcon, SmartphoneIcon} from '../../../design-system/icons';
import {DiscardPrompt} from '../../forms/DiscardPrompt';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {ConnectionBanner} from '../../sync-status/ConnectionBanner';
import {changePassword} from '../profileRequests';

export function ChangePasswordScreen({navigation}) {
  const dispatch = useDispatch();
  const form = useValidatedForm({
    schema: passwordChangeSchema,
    defaultValues: {currentPassword: '', newPassword: ''},
    onSubmit: passwords => dispatch(changePassword(passwords)),
    onSaved: () => {
      showToast({message: 'Password changed', tone: 'success'});
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title="Change password"
      onBack={navigation.goBack}
      banner={<ConnectionBanner form={form} />}
      footer={<Button label="Save password" isLoading={form.isSubmitting} onPress={form.submit} />}>
      <FormTextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        icon={LockIcon}
        isPassword
        autoComplete="current-password"
        onNext={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        icon={KeyRoundIcon}
        isPassword
        autoComplete="new-password"
        onDone={form.submit}
      />
      <Banner
        icon={SmartphoneIcon}
        message="Saving signs you out on your other devices. You stay signed in here."
      />
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}
