import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useTheme} from '../design-system';
import {CallOutcomePrompt} from '../features/call-outcome/components/CallOutcomePrompt';
import {AlertHandler} from '../features/notifications/components/AlertHandler';
import {selectIsSignedIn} from '../sync/sessionSlice';
import {renderScreenLayout} from './renderScreenLayout';
import {ROUTES} from './routeNames';
import {STACK_ROUTES} from './stackRoutes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const {colors, isDark} = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );
}

export function RootNavigator() {
  const theme = useNavigationTheme();
  const access = useSelector(selectIsSignedIn) ? 'member' : 'visitor';
  const routes = STACK_ROUTES.filter(route => route.access === access || route.access === 'public');

  return (
    // The key discards every screen and its state when a user signs in or out.
    <NavigationContainer key={access} theme={theme}>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{headerShown: false}}>
        <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
        {routes.map(({name, component, options}) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      <AlertHandler />
      <CallOutcomePrompt />
    </NavigationContainer>
  );
}
