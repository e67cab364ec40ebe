import {ErrorBoundary} from '../design-system';

/** Confines a rendering failure to its screen, and offers the way back. */
export function renderScreenLayout({navigation, children}) {
  return (
    <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </ErrorBoundary>
  );
}
