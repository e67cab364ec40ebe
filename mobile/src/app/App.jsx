import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {AdaptersContext} from '../adapters/AdaptersContext';
import {AppContent} from './AppContent';
import {getRuntime} from './runtime';

/** The whole app. `adapters` is its only access to the device; see docs/adapters.md. */
export function App({adapters, initialMetrics = initialWindowMetrics}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <AdaptersContext.Provider value={adapters}>
          <Provider store={getRuntime(adapters).store}>
            <AppContent />
          </Provider>
        </AdaptersContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
