import {useSelector} from 'react-redux';
import {Banner} from '../../../design-system';
import {selectSignOutMessage} from '../../../sync/sessionSlice';

/** Says why the session ended, when the user did not end it. */
export function SignOutNotice() {
  const message = useSelector(selectSignOutMessage);
  return message ? <Banner tone="error" isCompact title={message} /> : null;
}
