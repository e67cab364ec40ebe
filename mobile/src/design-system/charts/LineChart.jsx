import {useId, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, ClipPath, Defs, Line, Path, Rect} from 'react-native-svg';
import {Text} from '../components/Text';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {useTheme} from '../theme/useTheme';
import {createLineScale, findZeroCrossing} from './chartGeometry';

const HEIGHT = 160;
const PADDING = 8;

function LinePlot({points, width, height}) {
  const {chart, colors} = useTheme();
  const clipId = useId();
  const {scaleX, scaleY, maxY} = createLineScale(points, {width, height, padding: PADDING});
  const zeroY = scaleY(0);
  const crossingX = findZeroCrossing(points);
  const linePath = `M${points.map(({x, y}) => `${scaleX(x)} ${scaleY(y)}`).join(' L')}`;
  const areaPath = `${linePath} V${zeroY} H${PADDING} Z`;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <ClipPath id={`${clipId}above`}>
          <Rect width={width} height={zeroY} />
        </ClipPath>
        <ClipPath id={`${clipId}below`}>
          <Rect y={zeroY} width={width} height={height - zeroY} />
        </ClipPath>
      </Defs>
      <Line x2={width} y1={scaleY(maxY)} y2={scaleY(maxY)} stroke={colors.border} />
      <Path
        d={areaPath}
        fill={chart.series[0]}
        fillOpacity={0.14}
        clipPath={`url(#${clipId}above)`}
      />
      <Path
        d={areaPath}
        fill={chart.series[1]}
        fillOpacity={0.22}
        clipPath={`url(#${clipId}below)`}
      />
      <Line x2={width} y1={zeroY} y2={zeroY} stroke={colors.outline} strokeDasharray={[4, 4]} />
      <Path
        d={linePath}
        fill="none"
        stroke={chart.series[0]}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {crossingX === null ? null : (
        <Circle
          cx={scaleX(crossingX)}
          cy={zeroY}
          r={6}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

/** An area chart of `points`, `[{x, y}]` in ascending x. A dot marks where it rises through zero. */
export function LineChart({label, points, formatX = String, formatY = String, crossingLabel}) {
  const [width, setWidth] = useState(0);
  if (points.length === 0) return null;

  const first = points[0];
  const last = points[points.length - 1];
  const hasCrossingLabel = Boolean(crossingLabel) && findZeroCrossing(points) !== null;
  const describePoint = ({x, y}) => `${formatX(x)}: ${formatY(y)}`;
  const summary = [
    label,
    describePoint(first),
    hasCrossingLabel && crossingLabel,
    describePoint(last),
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <Stack gap="xxs" accessible role="img" aria-label={summary}>
      <Row wrap justify="space-between">
        <ZeroCrossingKey label={hasCrossingLabel ? crossingLabel : null} />
        <Text variant="label">{describePoint(last)}</Text>
      </Row>
      <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <View style={StyleSheet.absoluteFill}>
          {width > 0 ? <LinePlot points={points} width={width} height={HEIGHT} /> : null}
        </View>
      </View>
      <Row justify="space-between">
        <Text variant="caption">{describePoint(first)}</Text>
        <Text variant="caption">{formatX(last.x)}</Text>
      </Row>
    </Stack>
  );
}

function ZeroCrossingKey({label}) {
  const {colors} = useTheme();
  if (!label) return <View />;

  return (
    <Row style={styles.key}>
      <View style={[styles.dot, {backgroundColor: colors.accent}]} />
      <Text variant="secondary">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: {height: HEIGHT},
  key: {flexShrink: 1},
  dot: {width: 10, height: 10, borderRadius: 5},
});
