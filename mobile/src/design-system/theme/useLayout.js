import {useWindowDimensions} from 'react-native';
import {sizes} from '../tokens/spacing';

const COMPACT_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

export function useLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isTablet: width >= sizes.tabletBreakpoint,
    isCompact: width < COMPACT_WIDTH,
    isLandscape: width > height,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
