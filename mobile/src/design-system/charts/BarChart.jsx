import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {Text} from '../components/Text';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {useLayout} from '../theme/useLayout';
import {useTheme} from '../theme/useTheme';

const BAR_HEIGHT = 12;
const MIN_BAR_PERCENT = 2;
const VALUE_CHARACTER_WIDTH = 8.5;

/** Horizontal bars for `data`, `[{label, value}]`. `hasLongLabels` puts each label above its bar. */
export function BarChart({data, formatValue = String, hasLongLabels = false}) {
  const {chart, colors} = useTheme();
  const {isLargeText} = useLayout();
  const maxValue = Math.max(0, ...data.map(({value}) => value));
  const valueWidth =
    Math.max(3, ...data.map(({value}) => formatValue(value).length)) * VALUE_CHARACTER_WIDTH;

  function renderBar(value) {
    const percent =
      value > 0 ? Math.max((value / maxValue) * 100, MIN_BAR_PERCENT) : MIN_BAR_PERCENT;
    return (
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect
          width={`${percent}%`}
          height={BAR_HEIGHT}
          rx={4}
          fill={value > 0 ? chart.series[0] : colors.border}
        />
      </Svg>
    );
  }

  function renderRow({label, value}) {
    const rowProps = {
      accessible: true,
      role: 'img',
      'aria-label': `${label}, ${formatValue(value)}`,
    };

    if (hasLongLabels || isLargeText) {
      return (
        <Stack key={label} gap="xs" {...rowProps}>
          <Row>
            <Text variant="secondary" flex={1}>
              {label}
            </Text>
            <Text variant="label">{formatValue(value)}</Text>
          </Row>
          {renderBar(value)}
        </Stack>
      );
    }
    return (
      <Row key={label} {...rowProps}>
        <Text variant="secondary" style={styles.label}>
          {label}
        </Text>
        <View style={styles.bar}>{renderBar(value)}</View>
        <Text variant="label" align="right" style={{minWidth: valueWidth}}>
          {formatValue(value)}
        </Text>
      </Row>
    );
  }

  return <Stack style={styles.chart}>{data.map(renderRow)}</Stack>;
}

const styles = StyleSheet.create({
  chart: {gap: 10},
  label: {width: 84},
  bar: {flex: 1},
});
