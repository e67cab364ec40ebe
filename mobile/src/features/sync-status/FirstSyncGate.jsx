import {useSelector} from 'react-redux';
import {selectIsOffline} from '../../sync/connectionSlice';
import {selectHasSynced} from '../../sync/recordSelectors';
import {OfflineState} from './OfflineState';
import {useSyncRefresh} from './useSyncRefresh';

/** Shows `children` once the first pull has ended; before that, `skeleton` or an error with retry. */
export function FirstSyncGate({skeleton, children}) {
  const hasSynced = useSelector(selectHasSynced);
  const isOffline = useSelector(selectIsOffline);
  const {isRefreshing, onRefresh} = useSyncRefresh();

  if (hasSynced) return children;
  if (!isOffline || isRefreshing) return skeleton;
  return (
    <OfflineState
      title="Your records have not loaded yet"
      message="They download when there is a connection. You can still add new leads."
      onRetry={onRefresh}
    />
  );
}
