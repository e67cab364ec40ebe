import {useDispatch} from 'react-redux';
import {syncNow} from '../../sync/syncThunks';
import {useQueryRefresh} from './useQueryRefresh';

/** Returns the pull-to-refresh props of a `Screen` or `List` that shows synced records. */
export function useSyncRefresh() {
  const dispatch = useDispatch();
  return useQueryRefresh(() => dispatch(syncNow()));
}
