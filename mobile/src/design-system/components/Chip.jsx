import {createThemedStyles} from '../theme/createThemedStyles';
import {InlineIcon} from './InlineIcon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const HIT_SLOP = {top: 4, bottom: 4};

export function Chip({
  label,
  count,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'button',
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  const stateProps =
    role === 'button' ? {'aria-selected': isSelected} : {'aria-checked': isSelected};

  return (
    <Touchable
      role={role}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isSelected && styles.selected]}
      {...stateProps}
      {...touchableProps}>
      {icon ? <InlineIcon icon={icon} size={15} color={color} /> : null}
      <Text variant="label" color={color}>
        {count === undefined ? label : `${label} ${count}`}
      </Text>
      {trailingIcon ? <InlineIcon icon={trailingIcon} size={15} color={color} /> : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, radius, sizes, spacing}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
