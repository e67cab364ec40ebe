import {NavigationContainer} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AdaptersContext} from '../src/adapters/AdaptersContext';
import {DesignSystemProvider} from '../src/design-system/DesignSystemProvider';

/** Renders `element` with the design system's providers only: no store and no navigator. */
export function renderWithDesignSystem(element, {colorScheme = 'light', DateTimePicker} = {}) {
  const adapters = {haptics: {trigger: jest.fn()}, DateTimePicker};

  function Providers({children}) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <AdaptersContext.Provider value={adapters}>
            <DesignSystemProvider colorScheme={colorScheme}>
              <NavigationContainer>{children}</NavigationContainer>
            </DesignSystemProvider>
          </AdaptersContext.Provider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return render(element, {wrapper: Providers});
}
