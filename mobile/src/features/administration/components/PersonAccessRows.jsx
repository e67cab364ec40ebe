import {useState} from 'react';
import {ConfirmationSheet, MenuRow, RowGroup, Spinner} from '../../../design-system';
import {KeyRoundIcon, LogOutIcon} from '../../../design-system/icons';
import {formatDateTime} from '../../../utils/formatDate';
import {formatCount} from '../../../utils/formatText';
import {useIssuePasswordCodeMutation, useSignOutPersonDevicesMutation} from '../peopleApi';
import {useRequestAction} from '../useRequestAction';
import {PasswordCodeSheet} from './PasswordCodeSheet';

function describePasswordCode({passwordCodeExpiresAt, hasPassword}) {
  if (passwordCodeExpiresAt) {
    return `Replaces the code that expires ${formatDateTime(passwordCodeExpiresAt)}`;
  }
  return hasPassword ? 'For a forgotten password' : 'They need one for their first sign-in';
}

export function PersonAccessRows({person}) {
  const [issueCode, isIssuing] = useRequestAction(useIssuePasswordCodeMutation());
  const [signOutDevices, isSigningOut] = useRequestAction(useSignOutPersonDevicesMutation());
  const [passwordCode, setPasswordCode] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function handleIssueCode() {
    const saved = await issueCode({userId: person.id});
    if (!saved) return;
    setPasswordCode(saved.result);
    setOpenSheet('passwordCode');
  }

  return (
    <>
      <RowGroup>
        <MenuRow
          icon={KeyRoundIcon}
          tone={person.hasPassword ? 'primary' : 'warning'}
          title="Issue a password code"
          subtitle={describePasswordCode(person)}
          trailing={isIssuing ? <Spinner /> : null}
          isDisabled={isIssuing}
          onPress={handleIssueCode}
        />
        <MenuRow
          icon={LogOutIcon}
          title="Sign out all devices"
          subtitle={
            person.sessionCount > 0
              ? `Signed in on ${formatCount(person.sessionCount, 'device')}`
              : 'Not signed in anywhere'
          }
          isDisabled={isSigningOut}
          onPress={() => setOpenSheet('signOut')}
        />
      </RowGroup>
      <PasswordCodeSheet
        person={person}
        passwordCode={passwordCode}
        isOpen={openSheet === 'passwordCode'}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'signOut'}
        title={`Sign out ${person.name} everywhere?`}
        message="Each device erases its saved records when it next connects. Unsent changes stay on it until they sign in again."
        confirmLabel="Sign out everywhere"
        isDestructive
        onConfirm={() => signOutDevices({userId: person.id}, `${person.name} is signed out`)}
        onClose={closeSheet}
      />
    </>
  );
}
