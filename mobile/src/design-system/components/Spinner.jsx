import {ActivityIndicator} from 'react-native';
import {useTheme} from '../theme/useTheme';

export function Spinner({label = 'Loading', size = 'small', color = 'primary'}) {
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      size={size}
      color={colors[color]}
    />
  );
}
