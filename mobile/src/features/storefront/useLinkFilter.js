import {showToast} from '../../design-system';
import {useContactActions} from '../contact/useContactActions';
import {getWebHost} from './getWebHost';

const BLANK_URL_PATTERN = /^about:(blank|srcdoc)$/i;
const CONTACT_URL_PATTERN = /^(tel|mailto):/i;

/**
 * Returns `filterLink(url)` for a link in content that we do not control. It is true for a web
 * page. It hands a `tel:` or `mailto:` link to the system, and refuses every other link.
 */
export function useLinkFilter() {
  const {openLink} = useContactActions();

  return function filterLink(url) {
    if (getWebHost(url) || BLANK_URL_PATTERN.test(url)) return true;
    if (CONTACT_URL_PATTERN.test(url)) openLink(url);
    else showToast({message: 'This kind of link cannot be opened here', tone: 'warning'});
    return false;
  };
}
