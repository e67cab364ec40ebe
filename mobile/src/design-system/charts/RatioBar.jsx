import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/useTheme';
import {radius} from '../tokens/radius';

/** One bar split in proportion to `data`: a positive and a negative `{label, value}`, in that order. */
export function RatioBar({data}) {
  const {chart, colors} = useTheme();
  const palette = [chart.positive, chart.negative];
  const isEmpty = data.every(({value}) => value <= 0);

  return (
    <View
      accessible
      role="img"
      aria-label={data.map(({label, value}) => `${label} ${value}`).join(', ')}
      style={styles.bar}>
      {isEmpty ? (
        <View style={[styles.segment, styles.empty, {backgroundColor: colors.outline}]} />
      ) : null}
      {data.map(({label, value}, index) =>
        value > 0 ? (
          <View
            key={label}
            style={[styles.segment, {flexGrow: value, backgroundColor: palette[index]}]}
          />
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 3, height: 8, marginVertical: 4},
  segment: {minWidth: 6, borderRadius: radius.pill},
  empty: {flexGrow: 1, opacity: 0.25},
});
