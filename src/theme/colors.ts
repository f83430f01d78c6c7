/** `hexColor` has the form #RRGGBB and `alphaRatio` is in [0, 1]. Returns #RRGGBBAA. */
export function applyAlpha(hexColor: string, alphaRatio: number): string {
  const alphaByte = Math.round(alphaRatio * 255);
  return hexColor + alphaByte.toString(16).padStart(2, '0');
}

export const DARK_COLORS = {
  background: '#1F242B',
  backgroundEnd: '#14171B',
  surface: '#282E36',
  surfaceEnd: '#20252C',
  surfaceHighlight: '#3A2A1F',
  /** A recessed area: a text field, a segmented control's track or an icon tile. */
  inset: applyAlpha('#000000', 0.28),
  /** A raised area: a chip, a stepper's button or a pressed row. */
  fill: applyAlpha('#EEECE6', 0.08),
  backdrop: '#000000',
  shadow: applyAlpha('#000000', 0.3),
  textPrimary: '#EEECE6',
  textSecondary: '#BCC2C4',
  textMuted: '#9AA1A6',
  /** Text on a fill of `textPrimary`, `success` or `danger`. */
  textInverse: '#14171B',
  accent: '#FF7A1F',
  onAccent: '#1C0E03',
  accentText: '#FF9348',
  success: '#5CCB8C',
  warning: '#F2C94C',
  /** An interruption's card and button, with `onAccent` text. */
  warningFill: '#F2C94C',
  danger: '#FF8A80',
  chartSeries: ['#5B9BD5', '#3FB5A3', '#A393F0', '#8E9BA8', '#D983AE', '#9DBB5A'],
  chartAccent: '#FF7A1F',
  chartWarning: '#F2C94C',
  divider: applyAlpha('#EEECE6', 0.11),
  controlBorder: applyAlpha('#EEECE6', 0.38),
};

export type ColorTokens = typeof DARK_COLORS;

export const LIGHT_COLORS: ColorTokens = {
  background: '#F3F1EC',
  backgroundEnd: '#ECE9E3',
  surface: '#FFFFFF',
  surfaceEnd: '#FBFAF7',
  surfaceHighlight: '#FFF0E4',
  inset: applyAlpha('#16191C', 0.05),
  fill: applyAlpha('#16191C', 0.08),
  backdrop: '#000000',
  shadow: applyAlpha('#000000', 0.07),
  textPrimary: '#16191C',
  textSecondary: '#474D52',
  textMuted: '#5F666B',
  textInverse: '#F3F1EC',
  accent: '#FF7A1F',
  onAccent: '#1C0E03',
  accentText: '#A84300',
  success: '#17703F',
  warning: '#7A5C00',
  warningFill: '#F2C94C',
  danger: '#B3261E',
  chartSeries: ['#2F6FAB', '#1B8273', '#6C58C9', '#64717E', '#AE4A7D', '#5F7D1C'],
  chartAccent: '#CC5500',
  chartWarning: '#A87C00',
  divider: applyAlpha('#16191C', 0.11),
  controlBorder: applyAlpha('#16191C', 0.42),
};

export type ColorName = Exclude<keyof ColorTokens, 'chartSeries'>;

export function getSeriesColor({ chartSeries }: ColorTokens, seriesIndex: number): string {
  return chartSeries[seriesIndex % chartSeries.length];
}
