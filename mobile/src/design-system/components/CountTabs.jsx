import {ScrollView} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Spans a parent that has the standard gutters, and scrolls when the tabs do not fit. */
export function CountTabs({options, value, onChange}) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}>
      {options.map(option => {
        const isSelected = option.value === value;
        const hasCount = option.count !== undefined;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={hasCount ? `${option.label}, ${option.count}` : option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}>
            {hasCount ? (
              <Text variant="figureSmall" color={color}>
                {option.count}
              </Text>
            ) : null}
            <Text variant="label" color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors, sizes, spacing}) => ({
  scroll: {flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter},
  content: {flexGrow: 1},
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: 9,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  selected: {paddingBottom: 8, borderBottomWidth: 2, borderBottomColor: colors.primary},
}));
