import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Banner} from '../../design-system';
import {ROUTES} from '../../navigation/routeNames';
import {selectIsOffline} from '../../sync/connectionSlice';
import {selectProblemCount, selectUnsentCount} from '../../sync/outboxSelectors';
import {selectHasSynced} from '../../sync/recordSelectors';
import {selectIsSignedIn} from '../../sync/sessionSlice';
import {formatCount} from '../../utils/formatText';
import {OfflineNotice} from './OfflineNotice';

function describeOfflineState({unsentCount, hasSavedData}) {
  if (unsentCount > 0) return `${formatCount(unsentCount, 'change')} will sync later`;
  return hasSavedData ? 'Showing saved data' : 'Waiting for a connection';
}

/** A screen's `banner`: the Offline notice, or else the changes that wait for the user. */
export function SyncBanner() {
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOffline = useSelector(selectIsOffline);
  const hasSynced = useSelector(selectHasSynced);
  const unsentCount = useSelector(selectUnsentCount);
  const problemCount = useSelector(selectProblemCount);
  const openPendingChanges = isSignedIn
    ? () => navigation.navigate(ROUTES.pendingChanges)
    : undefined;

  if (isOffline) {
    return (
      <OfflineNotice
        message={describeOfflineState({unsentCount, hasSavedData: hasSynced || !isSignedIn})}
        onPress={openPendingChanges}
      />
    );
  }
  if (problemCount > 0) {
    return (
      <Banner
        tone="error"
        isCompact
        title={`${formatCount(problemCount, 'change needs', 'changes need')} attention`}
        message="Tap to review"
        onPress={openPendingChanges}
      />
    );
  }
  return null;
}
