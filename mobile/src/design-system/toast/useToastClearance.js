import {useFocusEffect} from '@react-navigation/native';
import {createContext, useCallback, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsAboveTabBar} from '../layout/useScreenInsets';
import {sizes} from '../tokens/spacing';

/** `reserveHeight(height)` keeps toasts above `height` points and returns a release function. */
export const ReserveHeightContext = createContext(null);

/** Keeps toasts above the lowest `height` points of the screen, while that screen has the focus. */
export function useToastClearance(height) {
  const reserveHeight = useContext(ReserveHeightContext);
  const windowInsets = useSafeAreaInsets();
  const tabBarHeight = useIsAboveTabBar() ? windowInsets.bottom + sizes.tabBar : 0;
  const totalHeight = height + tabBarHeight;

  useFocusEffect(useCallback(() => reserveHeight(totalHeight), [reserveHeight, totalHeight]));
}
