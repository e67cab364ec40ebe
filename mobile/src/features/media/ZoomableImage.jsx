import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {useLayout} from '../../design-system';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills a full-screen parent. A pinch or a double tap zooms, and a drag moves the zoomed image. */
export function ZoomableImage({uri, label}) {
  const {width, height} = useLayout();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset, length) {
    'worklet';
    const maxOffset = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({scaleChange}) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({changeX, changeY}) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width));
      offsetY.set(clampOffset(offsetY.get() + changeY, height));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => {
        scale.set(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE);
      }),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: clampOffset(offsetX.get(), width)},
      {translateY: clampOffset(offsetY.get(), height)},
      {scale: scale.get()},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.Image
          accessible
          aria-label={label}
          source={{uri}}
          resizeMode="contain"
          style={[styles.image, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  image: {width: '100%', height: '100%'},
});
