import {useEffect} from 'react';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Stack} from '../layout/Stack';

const PULSE_DURATION_MS = 800;

/** Pulses its `Skeleton` blocks together and announces them as one progress indicator. */
export function SkeletonGroup({label = 'Loading', gap, children}) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.value = withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true);
    }
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={pulseStyle}>
      <Stack gap={gap}>{children}</Stack>
    </Animated.View>
  );
}
