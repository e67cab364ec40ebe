import {createThemedStyles} from '../theme/createThemedStyles';
import {appendCount, CountBadge} from './CountBadge';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const ICON_COLOR_BY_VARIANT = {
  outline: 'textPrimary',
  tonal: 'primary',
  plain: 'textSecondary',
  overlay: 'onMedia',
};

const SMALL_HIT_SLOP = 7;

export function IconButton({
  icon,
  label,
  variant = 'outline',
  size = 'regular',
  color,
  badgeCount,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={appendCount(label, badgeCount)}
      hitSlop={isSmall ? SMALL_HIT_SLOP : undefined}
      style={[styles.button, styles[variant], isSmall && styles.small, style]}
      {...touchableProps}>
      <Icon icon={icon} size={isSmall ? 16 : 20} color={color ?? ICON_COLOR_BY_VARIANT[variant]} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, radius, sizes}) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  small: {width: 30, height: 30},
  outline: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  tonal: {backgroundColor: colors.primaryContainer},
  overlay: {backgroundColor: colors.mediaOverlay},
}));
