import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Banner} from '../../design-system';
import {WifiOffIcon} from '../../design-system/icons';
import {ROUTES} from '../../navigation/routeNames';
import {selectIsOffline} from '../../sync/connectionSlice';
import {selectProblemCount, selectUnsentCount} from '../../sync/outboxSelectors';
import {selectIsSignedIn} from '../../sync/sessionSlice';
import {formatCount} from '../../utils/formatText';

/** A screen's `banner`: the Offline notice, or else the changes that wait for the user. */
export function SyncBanner() {
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOffline = useSelector(selectIsOffline);
  const unsentCount = useSelector(selectUnsentCount);
  const problemCount = useSelector(selectProblemCount);
  const openPendingChanges = isSignedIn
    ? () => navigation.navigate(ROUTES.pendingChanges)
    : undefined;

  if (isOffline) {
    const message =
      unsentCount > 0
        ? `${formatCount(unsentCount, 'change')} will sync later`
        : 'Showing saved data';
    return (
      <Banner
        tone="warning"
        isCompact
        icon={WifiOffIcon}
        title="Offline"
        message={message}
        onPress={openPendingChanges}
      />
    );
  }
  if (problemCount > 0) {
    return (
      <Banner
        tone="error"
        isCompact
        title={formatCount(problemCount, 'change needs', 'changes need') + ' attention'}
        message="Tap to review"
        onPress={openPendingChanges}
      />
    );
  }
  return null;
}
