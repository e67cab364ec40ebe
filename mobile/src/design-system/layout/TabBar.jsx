import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {appendCount, CountBadge} from '../components/CountBadge';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useLayout} from '../theme/useLayout';
import {spacing} from '../tokens/spacing';

export function TabBar({items, selectedKey, onSelect, isRail = false}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isCompact} = useLayout();
  const insetStyle = {
    paddingTop: isRail ? insets.top + spacing.md : 0,
    paddingBottom: insets.bottom,
    paddingLeft: isRail ? insets.left : insets.left + spacing.xs,
    paddingRight: isRail ? 0 : insets.right + spacing.xs,
  };

  return (
    <View role="tablist" style={[styles.container, isRail ? styles.rail : styles.bar, insetStyle]}>
      {items.map(({key, label, icon, badgeCount}) => {
        const isSelected = key === selectedKey;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={appendCount(label, badgeCount)}
            aria-selected={isSelected}
            onPress={() => onSelect(key)}
            style={[styles.item, isRail ? styles.railItem : styles.barItem]}>
            <View
              collapsable={false}
              style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={icon} size={21} color={color} />
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <Text
              variant="tab"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={isCompact ? 1 : 1.2}
              style={[isSelected && styles.selectedLabel, isCompact && styles.compactLabel]}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, fonts}) => ({
  container: {borderColor: colors.border, backgroundColor: colors.surface},
  bar: {flexDirection: 'row', borderTopWidth: 1},
  rail: {borderRightWidth: 1},
  item: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  barItem: {flex: 1},
  railItem: {width: 92, flexShrink: 1, height: 72},
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  selectedIndicator: {backgroundColor: colors.primaryContainer},
  selectedLabel: {fontFamily: fonts.semiBold},
  compactLabel: {letterSpacing: -0.3},
  badge: {right: spacing.xs},
}));
