import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {ListSkeleton, Screen} from '../../../design-system';
import {selectIsOffline} from '../../../sync/connectionSlice';
import {syncNow} from '../../../sync/syncThunks';
import {OfflineState} from '../../sync-status/OfflineState';
import {RecordNotAvailable} from '../../sync-status/RecordNotAvailable';
import {useSyncRefresh} from '../../sync-status/useSyncRefresh';
import {getRecordRoute, selectIsRecordMissing} from '../alertRoutes';

const TITLES_BY_RECORD_TYPE = {lead: 'Lead', deal: 'Deal'};

/** Fetches the record of an alert that is not in the cache, and then gives way to its screen. */
export function AlertRecordScreen({navigation, route: {params}}) {
  const dispatch = useDispatch();
  const isMissing = useSelector(state => selectIsRecordMissing(state, params));
  const isOffline = useSelector(selectIsOffline);
  const {isRefreshing, onRefresh} = useSyncRefresh();
  const [fetchedRecordId, setFetchedRecordId] = useState(null);
  const {recordId} = params;

  useEffect(() => {
    dispatch(syncNow()).then(() => setFetchedRecordId(recordId));
  }, [dispatch, recordId]);

  useEffect(() => {
    if (!isMissing) navigation.replace(...getRecordRoute(params));
  }, [isMissing, navigation, params]);

  const isLoading = !isMissing || isRefreshing || fetchedRecordId !== recordId;
  if (!isLoading && !isOffline) return <RecordNotAvailable onBack={navigation.goBack} />;
  return (
    <Screen
      title={TITLES_BY_RECORD_TYPE[params.recordType]}
      width="narrow"
      onBack={navigation.goBack}>
      {isLoading ? (
        <ListSkeleton rowCount={3} />
      ) : (
        <OfflineState
          title={`This ${params.recordType} has not loaded yet`}
          message="It opens as soon as there is a connection."
          onRetry={onRefresh}
        />
      )}
    </Screen>
  );
}
