import {useSelector} from 'react-redux';
import {Banner} from '../../../design-system';
import {WifiOffIcon} from '../../../design-system/icons';
import {selectIsConnected} from '../../../sync/connectionSlice';
import {formatCount} from '../../../utils/formatText';

/** Counts the `requests` that wait for a connection. An attempt with no reply counts as offline. */
export function UnsentRequestsBanner({requests}) {
  const isConnected = useSelector(selectIsConnected);
  const waitingCount = requests.filter(
    ({status, error}) => status === 'queued' && (!isConnected || error?.status === null),
  ).length;

  if (waitingCount === 0) return null;
  return (
    <Banner
      tone="warning"
      isCompact
      icon={WifiOffIcon}
      title="Offline"
      message={`${formatCount(waitingCount, 'request')} will be sent later`}
    />
  );
}
