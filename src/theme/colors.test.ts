import { applyAlpha, DARK_COLORS, LIGHT_COLORS } from './colors';

const SURFACES = ['background', 'backgroundEnd', 'surface', 'surfaceEnd', 'surfaceHighlight'];
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textMuted',
  'accentText',
  'success',
  'warning',
  'danger',
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const ratio = (calculateLuminance(firstColor) + 0.05) / (calculateLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test('applyAlpha appends two hexadecimal digits', () => {
  expect(applyAlpha('#102030', 0.04)).toBe('#1020300a');
});

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('%s theme', (_, colors) => {
  test.each(SURFACES)('text reaches 4.5:1 on %s', (surface) => {
    const failingNames = TEXT_COLORS.filter(
      (name) => calculateContrast(colors[name], colors[surface]) < 4.5,
    );
    expect(failingNames).toEqual([]);
  });

  test.each(SURFACES)('chart colours reach 3:1 on %s', (surface) => {
    const failingColors = [...colors.chartSeries, colors.chartAccent, colors.chartWarning].filter(
      (color) => calculateContrast(color, colors[surface]) < 3,
    );
    expect(failingColors).toEqual([]);
  });

  test.each([
    ['onAccent', 'accent'],
    ['textInverse', 'textPrimary'],
    ['textInverse', 'danger'],
    ['onAccent', 'warningFill'],
    ['textInverse', 'success'],
  ])('%s reaches 4.5:1 on a fill of %s', (text, fill) => {
    expect(calculateContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
