import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {Text} from '../components/Text';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {useLayout} from '../theme/useLayout';
import {useTheme} from '../theme/useTheme';
import {calculateArcs, sumValues} from './chartGeometry';

const SIZE = 120;
const STROKE_WIDTH = 18;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = {cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH};

/** `data` is `[{label, value}]`. The legend carries every figure for screen readers. */
export function DonutChart({label, data, formatValue = String}) {
  const {chart, colors} = useTheme();
  const {fontScale} = useLayout();
  const total = sumValues(data);
  const arcs = calculateArcs(data, {circumference: CIRCUMFERENCE, gap: 3});
  const getColor = index => chart.series[index % chart.series.length];

  return (
    <Row wrap gap="xl" justify="center">
      <View accessible role="img" aria-label={`${label}, total ${formatValue(total)}`}>
        <Svg width={SIZE} height={SIZE}>
          {total === 0 ? <Circle {...RING_PROPS} stroke={colors.neutralContainer} /> : null}
          <G transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}>
            {arcs.map(({start, length}, index) =>
              length > 0 ? (
                <Circle
                  key={data[index].label}
                  {...RING_PROPS}
                  stroke={getColor(index)}
                  strokeDasharray={[length, CIRCUMFERENCE]}
                  strokeDashoffset={-start}
                />
              ) : null,
            )}
          </G>
        </Svg>
        <Stack align="center" justify="center" padding="xl" style={StyleSheet.absoluteFill}>
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {formatValue(total)}
          </Text>
        </Stack>
      </View>
      <Stack gap="sm" style={[styles.legend, {flexBasis: 110 * fontScale}]}>
        {data.map((datum, index) => (
          <Row
            key={datum.label}
            accessible
            aria-label={`${datum.label}, ${formatValue(datum.value)}`}>
            <View style={[styles.swatch, {backgroundColor: getColor(index)}]} />
            <Text variant="secondary" flex={1}>
              {datum.label}
            </Text>
            <Text variant="label">{formatValue(datum.value)}</Text>
          </Row>
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {flexGrow: 1},
  swatch: {width: 10, height: 10, borderRadius: 3},
});
