import {normalizePhone} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {showToast} from '../../design-system';
import {selectOrganization} from '../organization/organization';
import {useContactActions} from './useContactActions';

/** Returns the function that contacts the organisation's support, or null when it names none. */
export function useContactSupport() {
  const {supportContact, region} = useSelector(selectOrganization);
  const {callPhone, openLink, sendEmail} = useContactActions();
  if (!supportContact) return null;

  return function contactSupport() {
    const phone = normalizePhone(supportContact, [region]);
    if (phone) callPhone(phone);
    else if (/^https?:\/\//i.test(supportContact)) openLink(supportContact);
    else if (/^\S+@\S+$/.test(supportContact)) sendEmail(supportContact);
    else showToast({message: supportContact});
  };
}
