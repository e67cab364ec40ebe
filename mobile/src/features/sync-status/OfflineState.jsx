import {ErrorState} from '../../design-system';
import {WifiOffIcon} from '../../design-system/icons';

/** The `ErrorState` of content that cannot load without a connection. */
export function OfflineState(errorStateProps) {
  return <ErrorState icon={WifiOffIcon} tone="warning" {...errorStateProps} />;
}
