import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useSelector} from 'react-redux';
import {TabBar, useLayout} from '../design-system';
import {CatalogPreloader} from '../features/catalog/CatalogPreloader';
import {selectProblemCount} from '../sync/outboxSelectors';
import {selectIsSignedIn} from '../sync/sessionSlice';
import {renderScreenLayout} from './renderScreenLayout';
import {ROUTES} from './routeNames';
import {selectTabs} from './tabRoutes';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const {isTablet} = useLayout();
  const isSignedIn = useSelector(selectIsSignedIn);
  const problemCount = useSelector(selectProblemCount);
  const tabs = useSelector(selectTabs);

  function renderTabBar({state, navigation}) {
    function handleSelect(name) {
      const route = state.routes.find(candidate => candidate.name === name);
      navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
      navigation.navigate(name, route.params);
    }
    const items = tabs.map(({name, label, icon}) => ({
      key: name,
      label,
      icon,
      badgeCount: name === ROUTES.more ? problemCount : 0,
    }));
    return (
      <TabBar
        items={items}
        selectedKey={state.routes[state.index].name}
        onSelect={handleSelect}
        isRail={isTablet}
      />
    );
  }

  return (
    <>
      {isSignedIn ? <CatalogPreloader /> : null}
      <Tab.Navigator
        tabBar={renderTabBar}
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          freezeOnBlur: true,
          tabBarPosition: isTablet ? 'left' : 'bottom',
        }}>
        {tabs.map(({name, component}) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </>
  );
}
