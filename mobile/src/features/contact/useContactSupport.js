import {useSelector} from 'react-redux';
import {useContactActions} from './useContactActions';
import {selectOrganization} from '../organization/organization';

/** Returns the function that contacts the organisation's support, or null when it names none. */
export function useContactSupport() {
  const {supportEmail, supportPhone} = useSelector(selectOrganization);
  const {callPhone, sendEmail} = useContactActions();
  if (supportEmail) return () => sendEmail(supportEmail);
  return supportPhone ? () => callPhone(supportPhone) : null;
}
