import {useMemo} from 'react';
import {useDispatch} from 'react-redux';
import {useAdapters} from '../../adapters/AdaptersContext';
import {showToast} from '../../design-system';
import {useRegionalSettings} from '../organization/useRegionalSettings';
import {startCall} from './contactActions';

// Long enough to copy the number onto another phone.
const FALLBACK_DURATION_MS = 15_000;

function showFallback(message) {
  showToast({message, tone: 'warning', durationMs: FALLBACK_DURATION_MS});
}

/** Returns the functions that hand a contact to another app, or show the detail if none can take it. */
export function useContactActions() {
  const dispatch = useDispatch();
  const {links} = useAdapters();
  const {formatPhone} = useRegionalSettings();

  return useMemo(
    () => ({
      callPhone: (phone, leadId, dealId) =>
        dispatch(startCall({phone, leadId, dealId})).catch(() =>
          showFallback(`This device cannot make calls. The number is ${formatPhone(phone)}`),
        ),
      sendText: phone =>
        links
          .openUrl(`sms:${phone}`)
          .catch(() =>
            showFallback(`This device cannot send texts. The number is ${formatPhone(phone)}`),
          ),
      sendEmail: email =>
        links
          .openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)
          .catch(() => showFallback(`No email app found. The address is ${email}`)),
      openDirections: address =>
        links
          .openDirections(address)
          .catch(() => showFallback(`No maps app found. The address is ${address}`)),
      openLink: url => links.openUrl(url).catch(() => showFallback(`Could not open ${url}`)),
    }),
    [dispatch, formatPhone, links],
  );
}
