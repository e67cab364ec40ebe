import {useSelector} from 'react-redux';
import {EmptyState, ErrorState} from '../../../design-system';
import {WifiOffIcon} from '../../../design-system/icons';
import {selectIsConnected} from '../../../sync/connectionSlice';

/** Explains why a web page is missing. `subject`, such as "Store", names it. */
export function WebPageFailure({subject, onRetry}) {
  const isConnected = useSelector(selectIsConnected);

  if (isConnected) return <ErrorState title={`${subject} did not load`} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={WifiOffIcon}
      tone="warning"
      title={`${subject} unavailable offline`}
      message="It will open as soon as you are back online."
    />
  );
}
