import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useAdapters} from '../adapters/AdaptersContext';
import {DesignSystemProvider, ErrorBoundary, hideToast} from '../design-system';
import {LaunchFailedScreen} from '../features/auth/screens/LaunchFailedScreen';
import {LaunchScreen} from '../features/auth/screens/LaunchScreen';
import {selectColorScheme} from '../features/settings/colorScheme';
import {RootNavigator} from '../navigation/RootNavigator';
import {selectSessionStatus} from '../sync/sessionSlice';

const CONTENT_BY_STATUS = {
  launching: LaunchScreen,
  launchFailed: LaunchFailedScreen,
  signedOut: RootNavigator,
  signedIn: RootNavigator,
};

export function AppContent() {
  const {splashScreen} = useAdapters();
  const status = useSelector(selectSessionStatus);
  const colorScheme = useSelector(selectColorScheme);
  const Content = CONTENT_BY_STATUS[status];
  const isLaunched = status !== 'launching';

  useEffect(() => {
    if (isLaunched) splashScreen.hide();
  }, [isLaunched, splashScreen]);

  // A toast may name a record of the user who has just signed out.
  useEffect(() => {
    if (status === 'signedOut') hideToast();
  }, [status]);

  return (
    <DesignSystemProvider colorScheme={colorScheme}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </DesignSystemProvider>
  );
}
