import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {Text} from './Text';
import {Touchable} from './Touchable';

const TRACK_PADDING = 3;
const HIT_SLOP = {top: TRACK_PADDING, bottom: TRACK_PADDING};

export function SegmentedControl({label, options, value, onChange}) {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text
              variant="label"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.5}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius, shadows, spacing}) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.neutralContainer,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control - TRACK_PADDING,
  },
  selected: {backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised},
}));
