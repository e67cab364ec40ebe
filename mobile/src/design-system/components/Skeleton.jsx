import {View} from 'react-native';
import {useTheme} from '../theme/useTheme';

/** One placeholder block. `radius` names a radius token. */
export function Skeleton({width, height = 14, radius = 'sm'}) {
  const theme = useTheme();
  const blockStyle = {
    width,
    height,
    borderRadius: theme.radius[radius],
    backgroundColor: theme.colors.border,
  };
  return <View style={blockStyle} />;
}
