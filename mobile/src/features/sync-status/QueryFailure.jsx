import {useSelector} from 'react-redux';
import {ErrorState} from '../../design-system';
import {selectIsConnected} from '../../sync/connectionSlice';
import {OfflineState} from './OfflineState';

/** Fills a screen whose `query` failed with no stored result. `subject` names what is missing. */
export function QueryFailure({subject, query: {error, refetch}}) {
  const isConnected = useSelector(selectIsConnected);

  if (!isConnected || error.status === null) {
    return (
      <OfflineState
        title="No connection"
        message={`Connect to load ${subject}.`}
        onRetry={refetch}
      />
    );
  }
  return (
    <ErrorState title={`Could not load ${subject}`} message={error.message} onRetry={refetch} />
  );
}
