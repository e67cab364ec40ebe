import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {Text} from './Text';

const MAX_COUNT = 99;

/** The red count on a corner of an icon. Renders nothing unless `count` is positive. */
export function CountBadge({count, style}) {
  const styles = useStyles();
  if (!count) return null;

  return (
    <View style={[styles.badge, style]}>
      <Text variant="tab" color="onCountBadge" maxFontSizeMultiplier={1.2} style={styles.count}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

/** Returns the accessible name of a control that shows a `CountBadge`. */
export function appendCount(label, count) {
  return count ? `${label}, ${count}` : label;
}

const useStyles = createThemedStyles(({colors, fonts, radius, spacing}) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.countBadge,
  },
  count: {fontFamily: fonts.bold},
}));
