import { buildDesignTokens } from './designTokens';

const DEFAULT_OPTIONS = { largerText: false, reducedMotion: false, reducedStimulation: false, fontScale: 1 };

/** The text colours that are drawn on each fill. */
const TEXT_COLORS_BY_FILL = {
  background: ['text', 'textSecondary', 'primary', 'error'],
  surface: ['text', 'textSecondary', 'primary', 'error'],
  surfaceMuted: ['text', 'textSecondary'],
  primary: ['onPrimary'],
  primaryContainer: ['text', 'textSecondary', 'primary'],
  points: ['onPoints'],
  pointsContainer: ['onPointsContainer'],
  error: ['onError'],
  errorContainer: ['error'],
  inverseSurface: ['onInverseSurface', 'onInverseSurfaceSecondary'],
};

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  test.each([
    { highContrast: false, reducedStimulation: false, minRatio: 4.5 },
    { highContrast: false, reducedStimulation: true, minRatio: 4.5 },
    { highContrast: true, reducedStimulation: false, minRatio: 7 },
  ])('text reaches $minRatio:1 (highContrast $highContrast, reducedStimulation $reducedStimulation)', (options) => {
    const { colors, accents } = buildDesignTokens({ ...DEFAULT_OPTIONS, ...options, scheme });

    const pairs = [
      ...Object.entries(TEXT_COLORS_BY_FILL).flatMap(([fill, names]) =>
        names.map((name) => [colors[name], colors[fill]]),
      ),
      ...Object.values(accents).map(({ strong, tint }) => [strong, tint]),
    ];

    expect(pairs.filter((pair) => getContrastRatio(...pair) < options.minRatio)).toEqual([]);
  });
});
