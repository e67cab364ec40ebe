import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../theme/useLayout';

function useIsInsideTabs() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

export function useIsAboveTabBar() {
  const {isTablet} = useLayout();
  return useIsInsideTabs() && !isTablet;
}

/** Returns the safe-area insets without the edge that the tab bar or the side rail covers. */
export function useScreenInsets() {
  const insets = useSafeAreaInsets();
  const {isTablet} = useLayout();
  const isInsideTabs = useIsInsideTabs();

  if (!isInsideTabs) return insets;
  return isTablet ? {...insets, left: 0} : {...insets, bottom: 0};
}
