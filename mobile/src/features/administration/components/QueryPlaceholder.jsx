import {ErrorState, ListSkeleton} from '../../../design-system';
import {WifiOffIcon} from '../../../design-system/icons';

/** Stands in for the content of `query` until it has data: a skeleton, or its error with a retry. */
export function QueryPlaceholder({query, skeleton = <ListSkeleton />}) {
  const {error, isFetching, refetch} = query;
  if (!error || isFetching) return skeleton;
  if (error.status !== null) return <ErrorState message={error.message} onRetry={refetch} />;
  return (
    <ErrorState
      icon={WifiOffIcon}
      tone="warning"
      title="This needs a connection"
      message="Connect to the internet and try again."
      onRetry={refetch}
    />
  );
}
