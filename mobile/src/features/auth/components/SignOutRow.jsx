import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {ConfirmationSheet, MenuRow} from '../../../design-system';
import {LogOutIcon} from '../../../design-system/icons';
import {selectUnsentCount} from '../../../sync/outboxSelectors';
import {formatCount} from '../../../utils/formatText';
import {signOut} from '../authThunks';

function getWarning(unsentCount) {
  if (unsentCount === 0) return 'You will need a connection to sign in again.';
  return `${formatCount(unsentCount, 'change has', 'changes have')} not been sent. Unsent changes stay on this device and sync when you next sign in here.`;
}

export function SignOutRow() {
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <MenuRow
        icon={LogOutIcon}
        title="Sign out"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Sign out?"
        message={getWarning(unsentCount)}
        confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Yes, sign out'}
        isDestructive
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
