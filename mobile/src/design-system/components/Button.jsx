import {ActivityIndicator} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useTheme} from '../theme/useTheme';
import {InlineIcon} from './InlineIcon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const COLORS_BY_VARIANT = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  tonal: {foreground: 'primary', background: 'primaryContainer'},
  outline: {foreground: 'textPrimary', background: 'surface', border: 'border'},
  surface: {foreground: 'textPrimary', background: 'surface'},
  danger: {foreground: 'error', background: 'errorContainer'},
  text: {foreground: 'primary', background: 'transparent'},
  accent: {foreground: 'onAccent', background: 'accent'},
};

const SMALL_HIT_SLOP = {top: 4, bottom: 4};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {foreground, background, border = 'transparent'} = COLORS_BY_VARIANT[variant];
  const isSmall = size === 'small';
  const iconSize = isSmall ? 15 : 18;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      disabled={isDisabled || isLoading}
      hitSlop={isSmall ? SMALL_HIT_SLOP : undefined}
      style={[
        styles.button,
        styles[size],
        variant === 'text' && styles.textButton,
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}
      {...touchableProps}>
      {isLoading ? <ActivityIndicator size="small" color={colors[foreground]} /> : null}
      {icon && !isLoading ? <InlineIcon icon={icon} size={iconSize} color={foreground} /> : null}
      <Text variant={isSmall ? 'label' : 'bodyBold'} color={foreground} align="center">
        {label}
      </Text>
      {trailingIcon ? <InlineIcon icon={trailingIcon} size={iconSize} color={foreground} /> : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({radius, sizes, spacing}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  regular: {minHeight: 50, paddingVertical: spacing.sm, paddingHorizontal: spacing.md},
  medium: {minHeight: sizes.touchTarget},
  small: {minHeight: 36, gap: 6, borderRadius: radius.pill},
  textButton: {paddingHorizontal: 0},
}));
