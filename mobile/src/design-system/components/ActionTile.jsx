import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Tiles in a `Row` share its width equally. */
export function ActionTile({icon, label, ...touchableProps}) {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} style={styles.container} {...touchableProps}>
      <View style={styles.tile}>
        <Icon icon={icon} color="primary" />
      </View>
      <Text
        variant="badge"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, radius, sizes, spacing}) => ({
  container: {flex: 1, alignSelf: 'flex-start', gap: spacing.xs},
  // The label may use the gap between tiles, which keeps two words on one line on a small phone.
  label: {marginHorizontal: -spacing.xs},
  tile: {
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
}));
