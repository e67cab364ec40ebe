import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createThemedStyles} from '../theme/createThemedStyles';
import {RowContent, rowStyles} from './RowContent';
import {Touchable} from './Touchable';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 140;

/** The whole row is the switch, since the platform's own is under 44 points high. */
export function SwitchRow({icon, tone, title, subtitle, value, onChange, isDisabled}) {
  const styles = useStyles();
  const isOn = Boolean(value);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: THUMB_DURATION_MS})}],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={rowStyles.row}>
      <RowContent icon={icon} tone={tone} title={title} subtitle={subtitle} />
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, radius}) => ({
  track: {width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline},
  activeTrack: {backgroundColor: colors.primary},
  thumb: {width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.onPrimary},
}));
