import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useAdapters} from '../../adapters/AdaptersContext';
import {useTheme} from '../theme/useTheme';
import {tones} from '../tokens/colors';
import {radius} from '../tokens/radius';
import {spacing} from '../tokens/spacing';
import {Icon} from './Icon';
import {Text} from './Text';

const ACTION_WIDTH = 88;
const TRIGGER_DISTANCE = 64;

/**
 * Calls `onAction` when its child is swiped to the right, then closes. It never stays open, so a
 * recycled list row has no state to reset. The action must also be reachable without the gesture.
 */
export function SwipeAction({
  icon,
  label,
  tone = 'success',
  onAction,
  isDisabled = false,
  children,
}) {
  const {colors} = useTheme();
  const {haptics} = useAdapters();
  const swipeableRef = useRef(null);
  const {foreground, background} = tones[tone];

  function handleWillOpen() {
    swipeableRef.current.close();
    haptics.trigger('selection');
    onAction();
  }

  function renderAction() {
    return (
      <View
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        style={[styles.action, {backgroundColor: colors[background]}]}>
        <Icon icon={icon} color={foreground} />
        <Text variant="badge" color={foreground} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={!isDisabled}
      leftThreshold={TRIGGER_DISTANCE}
      overshootFriction={8}
      containerStyle={styles.container}
      renderLeftActions={renderAction}
      onSwipeableWillOpen={handleWillOpen}>
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'visible'},
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginRight: spacing.sm,
    borderRadius: radius.card,
  },
});
