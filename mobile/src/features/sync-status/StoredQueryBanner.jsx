import {useSelector} from 'react-redux';
import {Banner} from '../../design-system';
import {selectIsOffline} from '../../sync/connectionSlice';
import {SyncBanner} from './SyncBanner';

/** The `banner` of a screen that shows a `useStoredQuery` result: says when the data is old. */
export function StoredQueryBanner({query: {data, error, refetch}}) {
  const isOffline = useSelector(selectIsOffline);

  if (data === undefined) return null;
  if (isOffline || !error) return <SyncBanner />;
  return (
    <Banner
      tone="warning"
      isCompact
      title="Could not refresh"
      message="Tap to try again"
      onPress={() => refetch()}
    />
  );
}
