import { processColor } from 'react-native';

import { THEMES } from '../tokens';

const MIN_CONTRAST_RATIO = 4.5;

/** Composites `layers`, listed from the bottom up, into [red, green, blue] values from 0 to 1. */
function blendLayers(layers) {
  return layers.reduce(
    (backdrop, color) => {
      const [alpha, ...channels] = [24, 16, 8, 0].map(
        (shift) => ((processColor(color) >>> shift) & 255) / 255,
      );
      return channels.map((channel, index) => channel * alpha + backdrop[index] * (1 - alpha));
    },
    [0, 0, 0],
  );
}

function getLuminance(layers) {
  const [red, green, blue] = blendLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, backgroundLayers) {
  const luminances = [getLuminance([textColor]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = [
  'textPrimary',
  'textSecondary',
  'textMuted',
  'primaryText',
  'success',
  'warning',
  'danger',
];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) =>
    ['background', 'surface', 'inputBackground'].map((background) => [text, [background]]),
  ),
  ...['primary', 'callFill', 'dangerFill'].map((fill) => ['onFill', [fill]]),
  ['onHeader', ['headerBackground', 'headerDisc', 'headerPill']],
  ['onHeaderSecondary', ['headerBackground', 'headerDisc', 'headerControl']],
];

describe.each(Object.values(THEMES))('$colorScheme theme', ({ colors, hues }) => {
  test.each(TOKEN_PAIRS)('%s is readable on %j', (textToken, backgroundTokens) => {
    const backgroundLayers = backgroundTokens.map((token) => colors[token]);

    expect(getContrastRatio(colors[textToken], backgroundLayers)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  test.each(Object.entries(hues))('%s text is readable on its tint', (_name, { text, tint }) => {
    expect(getContrastRatio(text, [colors.surface, tint])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
