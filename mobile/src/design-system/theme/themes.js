import {darkChartPalette, lightChartPalette} from '../tokens/chartPalette';
import {darkColors, lightColors} from '../tokens/colors';
import {radius} from '../tokens/radius';
import {shadows} from '../tokens/shadows';
import {sizes, spacing} from '../tokens/spacing';
import {fonts, typography} from '../tokens/typography';

const sharedTokens = {fonts, radius, shadows, sizes, spacing, typography};

export const lightTheme = {
  ...sharedTokens,
  isDark: false,
  colors: lightColors,
  chart: lightChartPalette,
};
export const darkTheme = {
  ...sharedTokens,
  isDark: true,
  colors: darkColors,
  chart: darkChartPalette,
};
