import {useSelector} from 'react-redux';
import {selectIsConnected} from '../../../sync/connectionSlice';
import {formatCount} from '../../../utils/formatText';
import {OfflineNotice} from '../../sync-status/OfflineNotice';

/** Counts the `requests` that wait for a connection. An attempt with no reply counts as offline. */
export function UnsentRequestsBanner({requests}) {
  const isConnected = useSelector(selectIsConnected);
  const waitingCount = requests.filter(
    ({status, error}) => status === 'queued' && (!isConnected || error?.status === null),
  ).length;

  if (waitingCount === 0) return null;
  return <OfflineNotice message={`${formatCount(waitingCount, 'request')} will be sent later`} />;
}
