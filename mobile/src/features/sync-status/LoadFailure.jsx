import {useSelector} from 'react-redux';
import {ErrorState} from '../../design-system';
import {WifiOffIcon} from '../../design-system/icons';
import {selectIsConnected} from '../../sync/connectionSlice';

/** Stands in for `subject`, such as "the catalog", when it failed to load and is not stored. */
export function LoadFailure({subject, onRetry, children}) {
  const isConnected = useSelector(selectIsConnected);

  return isConnected ? (
    <ErrorState title={`Could not load ${subject}`} onRetry={onRetry}>
      {children}
    </ErrorState>
  ) : (
    <ErrorState
      icon={WifiOffIcon}
      tone="warning"
      title="You are offline"
      message={`Connect once to load ${subject}. After that, no signal is needed.`}
      onRetry={onRetry}>
      {children}
    </ErrorState>
  );
}
