import {useSelector} from 'react-redux';
import {Banner} from '../../../design-system';
import {WifiOffIcon} from '../../../design-system/icons';
import {selectIsOffline} from '../../../sync/connectionSlice';

/** A screen's `banner`: the Offline notice, or else `error`. */
export function ImportBanner({error, offlineMessage = 'Import and export need a connection'}) {
  const isOffline = useSelector(selectIsOffline);

  if (isOffline) {
    return (
      <Banner
        tone="warning"
        isCompact
        icon={WifiOffIcon}
        title="Offline"
        message={offlineMessage}
      />
    );
  }
  return error ? <Banner tone="error" message={error} /> : null;
}
