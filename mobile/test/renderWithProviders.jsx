import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {AdaptersContext} from '../src/adapters/AdaptersContext';
import {DesignSystemProvider} from '../src/design-system/DesignSystemProvider';
import {startTestRuntime} from './startTestRuntime';

const Stack = createNativeStackNavigator();

/**
 * Renders `content`, an element or a screen component, as the only screen of a stack with the
 * route `params`, after `beforeRender(runtime)`. Other options go to `startTestRuntime`. Returns
 * its result and `navigationActions`, the actions that tried to leave the screen.
 */
export async function renderWithProviders(content, {params, beforeRender, ...options} = {}) {
  const runtime = await startTestRuntime(options);
  await beforeRender?.(runtime);
  const navigationActions = [];
  const component = typeof content === 'function' ? content : () => content;

  render(
    <Provider store={runtime.store}>
      <AdaptersContext.Provider value={runtime.adapters}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <DesignSystemProvider>
              <NavigationContainer onUnhandledAction={action => navigationActions.push(action)}>
                <Stack.Navigator screenOptions={{headerShown: false}}>
                  <Stack.Screen name="Test" component={component} initialParams={params} />
                </Stack.Navigator>
              </NavigationContainer>
            </DesignSystemProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AdaptersContext.Provider>
    </Provider>,
  );
  return {...runtime, navigationActions};
}
