import { convertHexToRgb } from '@tambour/pattern';

import { DARK_THEME, LIGHT_THEME, TONE_COLORS } from './colors';

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'accent', 'error'].flatMap((foreground) =>
    ['background', 'surface', 'surfacePressed', 'accentSurface'].map((background) => [
      foreground,
      background,
    ]),
  ),
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ['text', 'surfaceRaised'],
  ['onAccent', 'accent'],
  ['onInverseSurface', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

function computeLuminance(hex) {
  const [red, green, blue] = convertHexToRgb(hex)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexes) {
  const luminances = hexes.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors }) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  it('gives a control outline a contrast of at least 3', () => {
    expect(computeContrastRatio(colors.controlBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
