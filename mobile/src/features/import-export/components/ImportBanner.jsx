import {useSelector} from 'react-redux';
import {Banner} from '../../../design-system';
import {selectIsOffline} from '../../../sync/connectionSlice';
import {OfflineNotice} from '../../sync-status/OfflineNotice';

/** A screen's `banner`: the Offline notice, or else `error`. */
export function ImportBanner({error, offlineMessage = 'Import and export need a connection'}) {
  const isOffline = useSelector(selectIsOffline);

  if (isOffline) {
    return <OfflineNotice message={offlineMessage} />;
  }
  return error ? <Banner tone="error" message={error} /> : null;
}
