import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';

/** `progress` is a ratio from 0 to 1. */
export function ProgressBar({progress, label, height = 6}) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {height}]}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius}) => ({
  track: {overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border},
  fill: {height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary},
}));
