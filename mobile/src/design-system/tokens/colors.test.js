import {darkChartPalette, lightChartPalette} from './chartPalette';
import {darkColors, lightColors, tones} from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...Object.values(tones).flatMap(({foreground, background}) => [
    [foreground, background],
    [foreground, 'surface'],
    [foreground, 'background'],
  ]),
  ...['background', 'surface', 'surfaceRaised'].map(background => ['textPrimary', background]),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onHero', 'heroStart'],
  ['onHeroSecondary', 'heroStart'],
  ['onCountBadge', 'countBadge'],
  ['onInverseSurface', 'inverseSurface'],
  ['inverseAction', 'inverseSurface'],
  ['inverseWarning', 'inverseSurface'],
];

test('defines the same tokens for light and dark', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});

describe.each([
  ['light', lightColors, lightChartPalette],
  ['dark', darkColors, darkChartPalette],
])('%s colours', (_name, colors, chart) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5 or more', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([
    ...chart.series,
    chart.positive,
    chart.negative,
    colors.outline,
    colors.inverseSurface,
  ])('graphic colour %s on a surface has a contrast of 3 or more', color => {
    expect(getContrastRatio(color, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
