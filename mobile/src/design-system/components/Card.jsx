import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {spacing} from '../tokens/spacing';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * `footer` is outside the pressable area: a screen reader cannot reach a control that is nested
 * in another control.
 */
export function Card({
  title,
  padding = 'regular',
  gap = 'md',
  isSelected = false,
  footer,
  onPress,
  style,
  children,
  ...contentProps
}) {
  const styles = useStyles();
  const Content = onPress ? Touchable : View;

  return (
    <View
      style={[
        styles.card,
        padding === 'none' && styles.clipped,
        isSelected && styles.selected,
        style,
      ]}>
      <Content
        onPress={onPress}
        style={[styles.content, styles[padding], {gap: spacing[gap]}]}
        {...contentProps}>
        {title ? (
          <Text variant="heading" role="heading">
            {title}
          </Text>
        ) : null}
        {children}
      </Content>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius, shadows, sizes}) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  clipped: {overflow: 'hidden'},
  selected: {borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}`},
  content: {flexGrow: 1},
  regular: {padding: sizes.cardPadding},
  compact: {padding: spacing.md},
  large: {padding: 22},
  rows: {paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.xxs},
  footer: {marginTop: -spacing.xs, paddingHorizontal: sizes.cardPadding, paddingBottom: spacing.md},
}));
