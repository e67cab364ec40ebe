import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/useTheme';
import {tones} from '../tokens/colors';
import {radius} from '../tokens/radius';
import {spacing} from '../tokens/spacing';
import {InlineIcon} from './InlineIcon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const HIT_SLOP = {top: 8, bottom: 8};

export function Badge({
  label,
  tone = 'neutral',
  icon,
  trailingIcon,
  onPress,
  style,
  ...containerProps
}) {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      hitSlop={onPress ? HIT_SLOP : undefined}
      style={[
        styles.badge,
        onPress && styles.pressable,
        {backgroundColor: colors[background]},
        style,
      ]}
      {...containerProps}>
      {icon ? <InlineIcon icon={icon} size={12} color={foreground} /> : null}
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
      {trailingIcon ? <InlineIcon icon={trailingIcon} size={14} color={foreground} /> : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  pressable: {minHeight: 28, paddingHorizontal: 10},
});
