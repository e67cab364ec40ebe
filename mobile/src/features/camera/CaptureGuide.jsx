import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../design-system';

const MAX_WIDTH = 620;
const MARGIN = 20;
const CORNER_RADIUS = 18;
const CORNER_LENGTH = 40;

/** Returns the four corners of the guide, clockwise, each as a path from its start to its end. */
function listCornerPaths({width, height}, aspectRatio) {
  const guideWidth = Math.min(MAX_WIDTH, width - 2 * MARGIN, (height - 2 * MARGIN) * aspectRatio);
  const left = (width - guideWidth) / 2;
  const top = (height - guideWidth / aspectRatio) / 2;
  const right = width - left;
  const bottom = height - top;
  const arc = `A${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1`;
  return [
    `${left} ${top + CORNER_LENGTH} V${top + CORNER_RADIUS} ${arc} ${left + CORNER_RADIUS} ${top} H${left + CORNER_LENGTH}`,
    `${right - CORNER_LENGTH} ${top} H${right - CORNER_RADIUS} ${arc} ${right} ${top + CORNER_RADIUS} V${top + CORNER_LENGTH}`,
    `${right} ${bottom - CORNER_LENGTH} V${bottom - CORNER_RADIUS} ${arc} ${right - CORNER_RADIUS} ${bottom} H${right - CORNER_LENGTH}`,
    `${left + CORNER_LENGTH} ${bottom} H${left + CORNER_RADIUS} ${arc} ${left} ${bottom - CORNER_RADIUS} V${bottom - CORNER_LENGTH}`,
  ];
}

function GuideDrawing({size, aspectRatio}) {
  const {colors} = useTheme();
  const cornerPaths = listCornerPaths(size, aspectRatio);

  return (
    <Svg width={size.width} height={size.height}>
      <Path
        d={`M0 0 H${size.width} V${size.height} H0 Z M${cornerPaths.join(' L')} Z`}
        fill={colors.scrim}
        fillOpacity={0.5}
        fillRule="evenodd"
      />
      <Path
        d={`M${cornerPaths.join(' M')}`}
        fill="none"
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

/** Dims its parent around a centred opening of `aspectRatio`. */
export function CaptureGuide({aspectRatio}) {
  const [size, setSize] = useState(null);

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.guide]}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      {size ? <GuideDrawing size={size} aspectRatio={aspectRatio} /> : null}
    </View>
  );
}

// Taps pass through to the camera view, which focuses on them.
const styles = StyleSheet.create({guide: {pointerEvents: 'none'}});
