import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {syncNow} from '../../sync/syncThunks';

/** Returns the pull-to-refresh props of a `Screen` or `List` that shows synced records. */
export function useSyncRefresh() {
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
  }

  return {isRefreshing, onRefresh: handleRefresh};
}
