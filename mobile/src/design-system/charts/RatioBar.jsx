import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/useTheme';
import {radius} from '../tokens/radius';

const MIN_HERO_OPACITY = 0.35;

/**
 * One bar split in proportion to `data`, `[{label, value}]`. Variant 'outcome' colours two segments
 * as positive and negative, 'series' uses the chart palette, and 'hero' suits a `HeroCard`.
 */
export function RatioBar({data, variant = 'outcome', formatValue = String, style}) {
  const {chart, colors} = useTheme();
  const isHero = variant === 'hero';
  const palette = {
    outcome: [chart.positive, chart.negative],
    series: chart.series,
    hero: [colors.onHero],
  }[variant];
  const isEmpty = data.every(({value}) => value <= 0);

  function getSegmentStyle(value, index) {
    const heroOpacity =
      MIN_HERO_OPACITY + ((1 - MIN_HERO_OPACITY) * index) / Math.max(data.length - 1, 1);
    return {
      flexGrow: value,
      backgroundColor: palette[index % palette.length],
      opacity: isHero ? heroOpacity : 1,
    };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={data.map(({label, value}) => `${label} ${formatValue(value)}`).join(', ')}
      style={[styles.bar, isHero && styles.heroBar, style]}>
      {isEmpty ? (
        <View
          style={[
            styles.segment,
            styles.empty,
            {backgroundColor: isHero ? colors.onHero : colors.outline},
          ]}
        />
      ) : null}
      {data.map(({label, value}, index) =>
        value > 0 ? (
          <View key={label} style={[styles.segment, getSegmentStyle(value, index)]} />
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 3, height: 8, marginVertical: 4},
  heroBar: {height: 6},
  segment: {minWidth: 6, borderRadius: radius.pill},
  empty: {flexGrow: 1, opacity: 0.25},
});
