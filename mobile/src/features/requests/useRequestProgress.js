import {useSelector} from 'react-redux';
import {CircleAlertIcon, CircleCheckIcon, CloudOffIcon, SendIcon} from '../../design-system/icons';
import {selectIsConnected} from '../../sync/connectionSlice';
import {getRefusalMessage} from './getRefusalMessage';

const SENT = {
  label: 'Sent',
  title: 'Request sent',
  tone: 'success',
  icon: CircleCheckIcon,
  message: 'Thank you. Our team will be in touch soon.',
};
const SENDING = {
  label: 'Sending',
  title: 'Sending your request',
  tone: 'info',
  icon: SendIcon,
  message: 'It is saved on this device, so you can leave this screen.',
};
const WAITING = {
  label: 'Saved, not sent yet',
  title: 'Saved, not sent yet',
  tone: 'warning',
  icon: CloudOffIcon,
};
const REFUSED = {
  label: 'Not sent',
  title: 'We could not accept this request',
  tone: 'error',
  icon: CircleAlertIcon,
};

/** Returns the `{label, title, tone, icon, message}` that tell a visitor where `request` stands. */
export function useRequestProgress({status, error}) {
  const isConnected = useSelector(selectIsConnected);

  if (status === 'sent') return SENT;
  if (status === 'refused') {
    return {...REFUSED, message: getRefusalMessage(error)};
  }
  if (isConnected && !error) return SENDING;
  return {
    ...WAITING,
    message:
      isConnected && error.status !== null
        ? 'Our system is busy. The app will keep trying, and show your reference once it is sent.'
        : 'The app will send it when you are back online, and then show your reference.',
  };
}
