import {RefreshControl} from 'react-native';
import {useTheme} from '../theme/useTheme';

/** Returns the `refreshControl` element of a scroll view, or undefined without `onRefresh`. */
export function useRefreshControl({isRefreshing = false, onRefresh}) {
  const {colors} = useTheme();
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
