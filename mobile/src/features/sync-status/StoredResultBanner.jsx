import {useSelector} from 'react-redux';
import {Banner} from '../../design-system';
import {WifiOffIcon} from '../../design-system/icons';
import {selectIsConnected} from '../../sync/connectionSlice';
import {formatDateTime} from '../../utils/formatDate';

/** A screen's `banner` that dates the result of `query` while it cannot be refreshed. */
export function StoredResultBanner({query: {fetchedAt, error, refetch}}) {
  const isConnected = useSelector(selectIsConnected);
  if (fetchedAt === undefined || (isConnected && !error)) return null;

  const isOffline = !isConnected || error.status === null;
  return (
    <Banner
      tone="warning"
      isCompact
      icon={isOffline ? WifiOffIcon : undefined}
      title={isOffline ? 'Offline' : 'Could not refresh'}
      message={`Last updated: ${formatDateTime(new Date(fetchedAt).toISOString())}`}
      onPress={isConnected ? () => refetch() : undefined}
    />
  );
}
