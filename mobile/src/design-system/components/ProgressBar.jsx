import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useTheme} from '../theme/useTheme';
import {tones} from '../tokens/colors';

/** `progress` is a ratio from 0 to 1. */
export function ProgressBar({progress, label, tone = 'primary', height = 6}) {
  const styles = useStyles();
  const {colors} = useTheme();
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
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors[tones[tone].foreground]},
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius}) => ({
  track: {overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border},
  fill: {height: '100%', borderRadius: radius.pill},
}));
